import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useServices } from '../../hooks/useServices';
import { describeDefect } from '../../lib/defects/defects';
import { joinDetails } from '../../utils/formatters';
import { Button, ListRow, RecordList, Row, ScreenLayout } from '../common';
import { StaleDataNotice } from '../sync/StaleDataNotice';
import { DefectBadge } from './DefectBadge';
import { SignOffButton } from './SignOffButton';

export function DefectsPage(): ReactNode {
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
