import { findReadinessProblems, joinDetails, listExpiringCredentials, type EldReport } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileSheet } from '../../src/components/account/ProfileSheet';
import { ListCard, ListRow, Notice, QueryView, ScreenLayout } from '../../src/components/common';
import { UnsafeDefectNotice } from '../../src/components/defects/UnsafeDefectNotice';
import { EldStatusSheet } from '../../src/components/eld/EldStatusSheet';
import { OwnFindingList } from '../../src/components/findings/OwnFindingList';
import { EquipmentSheet } from '../../src/components/home/EquipmentSheet';
import { MissingLocationPrompt } from '../../src/components/home/MissingLocationPrompt';
import { InspectionButton } from '../../src/components/inspection/InspectionButton';
import { CertifySheet } from '../../src/components/log-edits/CertifySheet';
import { IncompleteLoadNotice } from '../../src/components/log-edits/LoadCorrectionSheet';
import { DriveQuestion } from '../../src/components/unassigned/UnassignedDrivePrompt';
import { COLOR } from '../../src/constants/theme';
import { useAccount } from '../../src/hooks/useAccount';
import { useServerInfo } from '../../src/hooks/useCompanyState';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useRoadsideReport } from '../../src/hooks/useInspection';
import { useToday } from '../../src/hooks/useLogDate';
import { describeCredential } from '../../src/lib/findings/describeFinding';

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

function ReadinessChecks({ report }: { report: EldReport }): ReactNode {
  const { t } = useTranslation();
  const { uncertifiedDates, incompleteDays, missingFields, faults, unexplainedDrives } = findReadinessProblems(report);
  const [sheet, setSheet] = useState<'certification' | 'equipment' | 'eld' | 'profile' | null>(null);
  const formatter = useFormatter();
  const { user } = useAccount();
  const credentials = listExpiringCredentials(user, useToday());
  const closeSheet = (): void => setSheet(null);
  const missingText = joinDetails(...missingFields.map((field) => t(`equipment.${field}`)));

  return (
    <>
      <ListCard>
        <CheckRow
          title={t('inspection.checks.certified')}
          problem={
            uncertifiedDates.length > 0 && t('certification.uncertifiedCount', { count: uncertifiedDates.length })
          }
          onFix={() => setSheet('certification')}
        />
        <CheckRow
          title={t('equipment.title')}
          problem={missingText !== '' && t('inspection.missing', { fields: missingText })}
          onFix={() => setSheet('equipment')}
        />
        <CheckRow
          title={t('inspection.checks.faults')}
          problem={faults.length > 0 && joinDetails(...faults.map((code) => t(`faults.${code}.title`)))}
          onFix={() => setSheet('eld')}
        />
        <CheckRow
          title={t('unassigned.title')}
          problem={unexplainedDrives.length > 0 && t('inspection.unassignedText')}
        />
        {credentials.map((credential) => (
          <CheckRow
            key={credential.credential}
            title={t('findings.kinds.expiring_credential')}
            problem={describeCredential(credential, { t, formatter })}
            onFix={() => setSheet('profile')}
          />
        ))}
      </ListCard>
      <MissingLocationPrompt events={report.events} />
      {incompleteDays.map(({ date }) => (
        <IncompleteLoadNotice key={date} events={report.events} date={date} />
      ))}
      {unexplainedDrives.map((drive) => (
        <DriveQuestion key={drive.id} drive={drive} />
      ))}
      <OwnFindingList firstCheckedDate={report.firstDate} />
      {sheet === 'profile' && <ProfileSheet user={user} onClose={closeSheet} />}
      {sheet === 'certification' && <CertifySheet dates={uncertifiedDates} onClose={closeSheet} />}
      {sheet === 'equipment' && <EquipmentSheet onClose={closeSheet} />}
      {sheet === 'eld' && <EldStatusSheet onClose={closeSheet} />}
    </>
  );
}

export default function ReadinessScreen(): ReactNode {
  const { t } = useTranslation();
  const { eldRegistration } = useServerInfo();
  return (
    <ScreenLayout
      title={t('inspection.readiness')}
      subtitle={t('inspection.readinessText')}
      footer={<InspectionButton />}
    >
      <QueryView query={useRoadsideReport()}>{(report) => <ReadinessChecks report={report} />}</QueryView>
      <UnsafeDefectNotice />
      {!eldRegistration && <Notice tone="warning" text={t('inspection.notRegistered')} />}
    </ScreenLayout>
  );
}
