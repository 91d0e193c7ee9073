import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Button,
  ErrorNotice,
  ListCard,
  ListRow,
  Notice,
  ScreenLayout,
} from '../../src/components/common';
import { BackgroundRecordingSwitch } from '../../src/components/recording/BackgroundRecordingSwitch';
import { FixConditionButton } from '../../src/components/recording/FixConditionButton';
import { COLOR } from '../../src/constants/theme';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useRecordingConditions } from '../../src/hooks/usePermission';
import { useServices } from '../../src/hooks/useServices';
import { buildDiagnosticFile } from '../../src/lib/background/buildDiagnosticFile';
import type { RecordingCondition } from '../../src/lib/background/recordingConditions';

function ConditionRow({ condition: { name, isMet } }: { condition: RecordingCondition }): ReactNode {
  const { t } = useTranslation();
  const title = t(`recording.conditions.${name}.title`);
  if (isMet)
    return <ListRow title={title} trailing={<Badge icon="checkmark" color={COLOR.success} label={t('dvir.ok')} />} />;

  return (
    <ListRow
      icon="alert-circle-outline"
      iconColor={COLOR.warning}
      title={title}
      detail={t(`recording.conditions.${name}.problem`)}
    >
      <FixConditionButton name={name} />
    </ListRow>
  );
}

function ConditionList({ conditions }: { conditions: RecordingCondition[] }): ReactNode {
  return (
    <ListCard>
      {conditions.map((condition) => (
        <ConditionRow key={condition.name} condition={condition} />
      ))}
    </ListCard>
  );
}

export default function RecordingCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const conditions = useRecordingConditions();
  const problems = conditions.filter(({ isMet }) => !isMet);
  const sharing = useAsyncAction(async () => {
    const file = await buildDiagnosticFile(services, conditions);
    await services.adapters.documents.shareJson('Dutyline-diagnostics.json', JSON.stringify(file));
  });

  return (
    <ScreenLayout title={t('recording.title')}>
      {problems.length === 0 ? (
        <Notice tone="success" text={t('recording.allGood')} />
      ) : (
        <ConditionList conditions={problems} />
      )}
      <ConditionList conditions={conditions.filter(({ isMet, name }) => isMet && name !== 'service')} />
      <BackgroundRecordingSwitch />
      <ErrorNotice error={sharing.error} />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('recording.share')}
        isBusy={sharing.isRunning}
        onPress={sharing.run}
      />
      <AppText variant="detail">{t('recording.shareText')}</AppText>
    </ScreenLayout>
  );
}
