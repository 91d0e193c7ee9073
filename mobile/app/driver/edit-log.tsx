import { getDayInterval } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../src/components/common';
import type { EditTarget } from '../../src/components/log-edits/editTarget';
import { LogEditForm } from '../../src/components/log-edits/LogEditForm';
import { EntryGuard } from '../../src/components/status/EntryGuard';
import { useAccount } from '../../src/hooks/useAccount';
import { navigateBack } from '../../src/hooks/useDetailPane';
import { useLogDate } from '../../src/hooks/useLogDate';
import { usePreviewEvents } from '../../src/hooks/useLogEdits';
import { useLogSettings } from '../../src/hooks/useLogSettings';
import { useServices } from '../../src/hooks/useServices';
import { editLog } from '../../src/lib/log-edits/recordLogEdit';

export default function EditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const [date] = useLogDate();
  const target = useLocalSearchParams<EditTarget>();

  return (
    <EntryGuard onCancel={navigateBack}>
      <QueryScreen title={t('edits.changeTitle')} query={usePreviewEvents(getDayInterval(date, useLogSettings()))}>
        {(events) => (
          <LogEditForm
            mode="edit"
            driver={account.user}
            events={events}
            date={date}
            target={target}
            onSave={(intent) => editLog(services, account, intent)}
          />
        )}
      </QueryScreen>
    </EntryGuard>
  );
}
