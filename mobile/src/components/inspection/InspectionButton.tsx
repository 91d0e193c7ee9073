import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { startInspection } from '../../lib/inspection/inspectionActions';
import { Button } from '../common';
import { usePinRequirement } from '../pin/usePinRequirement';

export function InspectionButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { run, sheet } = usePinRequirement(() => startInspection(services));
  return (
    <>
      <Button variant="secondary" icon="shield-checkmark-outline" label={t('inspection.title')} onPress={run} />
      {sheet}
    </>
  );
}
