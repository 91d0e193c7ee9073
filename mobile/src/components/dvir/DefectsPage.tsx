import { joinDetails, joinLines, listDefectSignatures, needsSignOff, type Defect } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useServices } from '../../hooks/useServices';
import { describeDefect } from '../../lib/defects/defects';
import { Button, ListRow, RecordList, Row, ScreenLayout } from '../common';
import { StaleDataNotice } from '../sync/StaleDataNotice';
import { DefectBadge } from './DefectBadge';
import { SignOffSheet } from './SignOffSheet';

export function DefectsPage(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sync } = useServices();
  const { getAssetName } = useNames();
  // The sheet outlives its row, so that a second manager learns that the defect is already signed off.
  const [signedDefect, setSignedDefect] = useState<Defect | null>(null);

  return (
    <ScreenLayout scrolls={false} title={t('dvir.defects')}>
      <StaleDataNotice />
      <RecordList
        items={useFleet().defects.filter(needsSignOff)}
        getKey={({ id }) => id}
        renderRow={(defect) => (
          <ListRow
            title={describeDefect(t, defect)}
            detail={joinLines(
              joinDetails(
                getAssetName(defect.vehicleId, defect.trailerNumber),
                formatter.formatDateTime(defect.reportedAt),
              ),
              ...listDefectSignatures({ ...defect, review: null }, { t, formatter }),
            )}
            trailing={<DefectBadge {...defect} />}
          >
            <Row>
              <Button
                grows
                variant="secondary"
                label={t('dvir.viewReport')}
                onPress={() => router.push(`/dvirs/${defect.dvirId}`)}
              />
              <Button grows variant="secondary" label={t('dvir.signOff')} onPress={() => setSignedDefect(defect)} />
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
      {signedDefect && <SignOffSheet defect={signedDefect} onClose={() => setSignedDefect(null)} />}
    </ScreenLayout>
  );
}
