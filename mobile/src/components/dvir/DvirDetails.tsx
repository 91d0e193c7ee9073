import type { DvirWithDefects } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppArea } from '../../hooks/useAppArea';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useDocumentContext } from '../../hooks/useInspection';
import { useServices } from '../../hooks/useServices';
import { describeDefect } from '../../lib/defects/defects';
import { buildDvirHtml, listDefectSignatures, listDvirFacts } from '../../lib/dvir/dvirHtml';
import { Button, ErrorNotice, LabelledField, ListCard, ListRow, Notice, Row, ValueRow } from '../common';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { DefectBadge } from './DefectBadge';
import { SignatureImage } from './SignaturePad';
import { SignOffButton } from './SignOffButton';

export function DvirDetails({ dvir }: { dvir: DvirWithDefects }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { adapters } = useServices();
  const isManaging = useAppArea() === 'manager';
  const context = useDocumentContext(t);
  const sharing = useAsyncAction(() =>
    adapters.documents.sharePdf(`DVIR-${formatter.getLogDate(dvir.signedAt)}.pdf`, buildDvirHtml(dvir, context)),
  );

  return (
    <>
      <ListCard>
        {listDvirFacts(dvir, context).map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </ListCard>
      {dvir.defects.length === 0 ? (
        <Notice tone="success" text={t('dvir.states.none')} />
      ) : (
        <ListCard title={t('dvir.defects')}>
          {dvir.defects.map((defect) => (
            <ListRow
              key={defect.id}
              title={describeDefect(t, defect)}
              detail={listDefectSignatures(defect, context).join('\n')}
              trailing={<DefectBadge {...defect} />}
            >
              {isManaging && defect.state === 'open' && (
                <Row>
                  <SignOffButton defect={defect} />
                </Row>
              )}
            </ListRow>
          ))}
        </ListCard>
      )}
      {dvir.photoKeys.length > 0 && (
        <Row wraps>
          {dvir.photoKeys.map((key) => (
            <PhotoThumbnail key={key} photoKey={key} />
          ))}
        </Row>
      )}
      <LabelledField label={t('dvir.signature')}>
        <SignatureImage path={dvir.signature} />
      </LabelledField>
      <ErrorNotice error={sharing.error} />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('common.sharePdf')}
        isBusy={sharing.isRunning}
        onPress={sharing.run}
      />
    </>
  );
}
