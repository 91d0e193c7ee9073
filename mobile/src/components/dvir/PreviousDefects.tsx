import { joinDetails, type Defect, type DefectAnswer } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { describeDefect } from '../../lib/defects/defects';
import type { DvirDraft, DvirFields } from '../../lib/dvir/dvirDraft';
import { AppText, FormTextField, ListCard, ListRow, Notice, SegmentedControl } from '../common';
import { DefectBadge } from './DefectBadge';

const OPEN_ANSWERS = ['repaired', 'not_needed', 'still_there'] as const;
const SIGNED_OFF_ANSWERS = ['reviewed', 'still_there'] as const;

interface FormProps {
  form: SchemaForm<DvirDraft, DvirFields>;
}

function PreviousDefect({ form, defect }: FormProps & { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const assetName = useNames().getAssetName(defect.vehicleId, defect.trailerNumber);
  const { id, certification, isUnsafe } = defect;
  const answerByDefectId = form.watch('answerByDefectId');
  const answer = certification && answerByDefectId[id] !== 'still_there' ? 'reviewed' : answerByDefectId[id];
  return (
    <ListRow
      title={describeDefect(t, defect)}
      detail={joinDetails(assetName, formatter.formatDateTime(defect.reportedAt))}
      trailing={<DefectBadge {...defect} />}
    >
      {certification && (
        <AppText variant="detail">
          {joinDetails(certification.signerName, certification.note, t('dvir.reviewHint'))}
        </AppText>
      )}
      <SegmentedControl<DefectAnswer | undefined>
        options={(certification ? SIGNED_OFF_ANSWERS : OPEN_ANSWERS).map((value) => ({
          value,
          label: t(`dvir.answers.${value}`),
        }))}
        value={answer}
        onChange={(newAnswer = 'still_there') =>
          form.setValue('answerByDefectId', { ...answerByDefectId, [id]: newAnswer })
        }
      />
      {answer === 'repaired' && (
        <FormTextField
          control={form.control}
          name={`repairerByDefectId.${id}`}
          label={t('dvir.repairer')}
          hint={isUnsafe ? t('dvir.repairerHint') : undefined}
          autoCapitalize="words"
          maxLength={80}
        />
      )}
      {isUnsafe && answer === 'not_needed' && <Notice tone="warning" text={t('dvir.needsSignOff')} />}
    </ListRow>
  );
}

export function PreviousDefects({ form, defects }: FormProps & { defects: Defect[] }): ReactNode {
  const { t } = useTranslation();
  if (defects.length === 0) return null;
  return (
    <ListCard title={t('dvir.previousDefects')}>
      {defects.map((defect) => (
        <PreviousDefect key={defect.id} form={form} defect={defect} />
      ))}
    </ListCard>
  );
}
