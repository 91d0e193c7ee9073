import {
  buildDvirHtml,
  joinLines,
  listDefectSignatures,
  listDvirValues,
  needsSignOff,
  type Defect,
  type DvirWithDefects,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppArea } from '../../hooks/useAppArea';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useDocumentContext } from '../../hooks/useInspection';
import { useServices } from '../../hooks/useServices';
import { describeDefect } from '../../lib/defects/defects';
import { Button, ErrorNotice, LabelledField, ListCard, ListRow, Notice, Row, ValueRow } from '../common';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { DefectBadge } from './DefectBadge';
import { SignatureImage } from './SignaturePad';
import { SignOffSheet } from './SignOffSheet';

export function DvirDetails({ dvir }: { dvir: DvirWithDefects }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { adapters } = useServices();
  const isManaging = useAppArea() === 'manager';
  const context = useDocumentContext(t);
  const [signedDefect, setSignedDefect] = useState<Defect | null>(null);
  const sharing = useAsyncAction(() =>
    adapters.documents.sharePdf(`DVIR-${formatter.getCalendarDate(dvir.signedAt)}.pdf`, buildDvirHtml(dvir, context)),
  );

  return (
    <>
      <ListCard>
        {listDvirValues(dvir, context).map(([label, value]) => (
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
              detail={joinLines(
                defect.trailerNumber !== null && t('equipment.trailer', { trailerNumbers: defect.trailerNumber }),
                ...listDefectSignatures(defect, context),
              )}
              trailing={<DefectBadge {...defect} />}
            >
              {isManaging && needsSignOff(defect) && (
                <Row>
                  <Button grows variant="secondary" label={t('dvir.signOff')} onPress={() => setSignedDefect(defect)} />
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
      {signedDefect && <SignOffSheet defect={signedDefect} onClose={() => setSignedDefect(null)} />}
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
