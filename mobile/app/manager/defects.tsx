import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RecordList, Row, ScreenLayout } from '../../src/components/common';
import { DefectBadge } from '../../src/components/dvir/DefectBadge';
import { SignOffButton } from '../../src/components/dvir/SignOffButton';
import { StaleDataNotice } from '../../src/components/sync/StaleDataNotice';
import { useFleet } from '../../src/hooks/useCompanyState';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useNames } from '../../src/hooks/useNames';
import { useServices } from '../../src/hooks/useServices';
import { describeDefect } from '../../src/lib/defects/defects';
import { joinDetails } from '../../src/utils/formatters';

export default function DefectsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sync } = useServices();
  const { getTruckName } = useNames();

  return (
    <ScreenLayout scrolls={false} title={t('dvir.defects')}>
      <StaleDataNotice />
      <RecordList
        items={useFleet().defects.filter(({ state }) => state === 'open')}
        getKey={({ id }) => id}
        renderRow={(defect) => (
          <ListRow
            title={describeDefect(t, defect)}
            detail={joinDetails(getTruckName(defect.vehicleId), formatter.formatDateTime(defect.reportedAt))}
            trailing={<DefectBadge {...defect} />}
          >
            <Row>
              <Button
                grows
                variant="secondary"
                label={t('dvir.viewReport')}
                onPress={() => router.push(`/dvirs/${defect.dvirId}`)}
              />
              <SignOffButton key={defect.id} defect={defect} />
            </Row>
          </ListRow>
        )}
        emptyState={{
          icon: 'checkmark-done-outline',
          title: t('dvir.noOpenDefects'),
          text: t('dvir.emptyManagerText'),
        }}
        onRefresh={() => sync.pullNow()}
      />
    </ScreenLayout>
  );
}
