import type { Defect, DefectAnswer } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { describeDefect } from '../../lib/defects/defects';
import type { DvirDraft, DvirFields } from '../../lib/dvir/dvirDraft';
import { joinDetails } from '../../utils/formatters';
import { AppText, ListCard, ListRow, Notice, SegmentedControl } from '../common';
import { DefectBadge } from './DefectBadge';

const ANSWERS = ['repaired', 'not_needed', 'still_there'] as const;

export function PreviousDefects({
  form,
  defects,
}: {
  form: SchemaForm<DvirDraft, DvirFields>;
  defects: Defect[];
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const answerByDefectId = form.watch('answerByDefectId');
  if (defects.length === 0) return null;

  return (
    <ListCard title={t('dvir.previousDefects')}>
      {defects.map(({ id, certification, ...defect }) => (
        <ListRow
          key={id}
          title={describeDefect(t, defect)}
          detail={formatter.formatDateTime(defect.reportedAt)}
          trailing={<DefectBadge {...defect} />}
        >
          {certification ? (
            <AppText variant="detail">
              {joinDetails(certification.signerName, certification.note, t('dvir.reviewHint'))}
            </AppText>
          ) : (
            <SegmentedControl<DefectAnswer | undefined>
              options={ANSWERS.map((value) => ({ value, label: t(`dvir.answers.${value}`) }))}
              value={answerByDefectId[id]}
              onChange={(answer = 'still_there') =>
                form.setValue('answerByDefectId', { ...answerByDefectId, [id]: answer })
              }
            />
          )}
          {!certification && defect.isUnsafe && answerByDefectId[id] === 'not_needed' && (
            <Notice tone="warning" text={t('dvir.needsSignOff')} />
          )}
        </ListRow>
      ))}
    </ListCard>
  );
}
