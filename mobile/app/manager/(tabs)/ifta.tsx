import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPlaceholder, ScreenLayout, SegmentedControl } from '../../../src/components/common';
import { QuarterReceiptList } from '../../../src/components/fuel/QuarterReceiptList';
import { QuarterNavigator } from '../../../src/components/ifta/QuarterNavigator';
import { ReportView } from '../../../src/components/ifta/ReportView';
import { TripList } from '../../../src/components/ifta/TripList';
import { useFilingQuarter } from '../../../src/hooks/useQuarter';

const SECTIONS = ['report', 'receipts', 'trips'] as const;

export default function IftaScreen(): ReactNode {
  const { t } = useTranslation();
  const quarter = useFilingQuarter();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('report');

  if (!quarter)
    return (
      <ScreenLayout isTab title={t('ifta.title')}>
        <LoadingPlaceholder />
      </ScreenLayout>
    );

  return (
    <ScreenLayout isTab scrolls={false} title={t('ifta.title')}>
      <QuarterNavigator quarter={quarter} onChange={(chosenQuarter) => router.setParams({ quarter: chosenQuarter })} />
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: t(`ifta.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'report' && <ReportView quarter={quarter} />}
      {section === 'receipts' && <QuarterReceiptList quarter={quarter} />}
      {section === 'trips' && <TripList quarter={quarter} />}
    </ScreenLayout>
  );
}
