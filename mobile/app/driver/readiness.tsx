import { getRoadsideRange } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Notice, ScreenLayout } from '../../src/components/common';
import { UnsafeDefectNotice } from '../../src/components/dvir/UnsafeDefectNotice';
import { EldStatusSheet } from '../../src/components/eld/EldStatusSheet';
import { EquipmentSheet } from '../../src/components/home/EquipmentSheet';
import { InspectionButton } from '../../src/components/inspection/InspectionButton';
import { CertifySheet } from '../../src/components/log-edits/CertifySheet';
import { DriveQuestion } from '../../src/components/unassigned/UnassignedDrivePrompt';
import { COLOR } from '../../src/constants/theme';
import { useServerInfo } from '../../src/hooks/useCompanyState';
import { useActiveFaults, useDutyView } from '../../src/hooks/useDutyView';
import { useToday } from '../../src/hooks/useLogDate';
import { useUnclaimedDrives, useWaitingDates } from '../../src/hooks/useLogEdits';
import { joinDetails } from '../../src/utils/formatters';

function CheckRow({
  title,
  problem,
  onFix,
}: {
  title: string;
  problem: string | false;
  onFix?: () => void;
}): ReactNode {
  return (
    <ListRow
      icon={problem ? 'alert-circle-outline' : 'checkmark-circle-outline'}
      iconColor={problem ? COLOR.warning : COLOR.success}
      title={title}
      detail={problem || undefined}
      onPress={problem ? onFix : undefined}
    />
  );
}

export default function ReadinessScreen(): ReactNode {
  const { t } = useTranslation();
  const { firstDate } = getRoadsideRange(useToday());
  const dates = useWaitingDates().filter((date) => date >= firstDate);
  const drives = useUnclaimedDrives();
  const { eldRegistration } = useServerInfo();
  const { equipment } = useDutyView();
  const activeFaults = useActiveFaults();
  const [sheet, setSheet] = useState<'certification' | 'equipment' | 'eld' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const missingFields = joinDetails(
    !equipment.vehicle && t('equipment.truck'),
    !equipment.trailerNumbers && t('equipment.trailers'),
    !equipment.shippingDocument && t('equipment.shippingDocument'),
  );

  return (
    <ScreenLayout
      title={t('inspection.readiness')}
      subtitle={t('inspection.readinessText')}
      footer={<InspectionButton />}
    >
      <ListCard>
        <CheckRow
          title={t('inspection.checks.certified')}
          problem={dates.length > 0 && t('certification.uncertifiedCount', { count: dates.length })}
          onFix={() => setSheet('certification')}
        />
        <CheckRow
          title={t('equipment.title')}
          problem={missingFields !== '' && t('inspection.missing', { fields: missingFields })}
          onFix={() => setSheet('equipment')}
        />
        <CheckRow
          title={t('inspection.checks.faults')}
          problem={joinDetails(...activeFaults.map((code) => t(`faults.${code}.title`))) || false}
          onFix={() => setSheet('eld')}
        />
        <CheckRow title={t('unassigned.title')} problem={drives.length > 0 && t('inspection.unassignedText')} />
      </ListCard>
      {drives.map((drive) => (
        <DriveQuestion key={drive.id} drive={drive} />
      ))}
      <UnsafeDefectNotice />
      {!eldRegistration && <Notice tone="warning" text={t('inspection.notRegistered')} />}
      {sheet === 'certification' && <CertifySheet dates={dates} onClose={closeSheet} />}
      {sheet === 'equipment' && <EquipmentSheet onClose={closeSheet} />}
      {sheet === 'eld' && <EldStatusSheet onClose={closeSheet} />}
    </ScreenLayout>
  );
}
