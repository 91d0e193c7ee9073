import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DvirForm } from '../../src/components/dvir/DvirForm';
import { EntryGuard } from '../../src/components/status/EntryGuard';
import { useAccount } from '../../src/hooks/useAccount';
import { navigateBack } from '../../src/hooks/useDetailPane';
import { useServices } from '../../src/hooks/useServices';
import { useStoredValue } from '../../src/hooks/useStoredValue';
import { useDefaultVehicleId } from '../../src/hooks/useVehicles';
import { createDraft, getStoredDraft } from '../../src/lib/dvir/dvirDraft';

export default function DvirFormScreen(): ReactNode {
  const { dutyTracker } = useServices();
  const { type } = useLocalSearchParams();
  const vehicleId = useDefaultVehicleId();
  const [storedDraft, saveDraft] = useStoredValue(getStoredDraft(useAccount().user.id));
  if (storedDraft === undefined) return null;
  return (
    <EntryGuard onCancel={navigateBack}>
      <DvirForm
        draft={storedDraft ?? createDraft(dutyTracker.getState(), type === 'post' ? 'post' : 'pre', vehicleId)}
        onChangeDraft={saveDraft}
      />
    </EntryGuard>
  );
}
