import { buildTimeline, getRoadsideRange, listDates, PAPER_COLOR } from '@dutyline/core';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { BadgeButton, Column, IconButton, QueryView, Row, ScreenLayout } from '../../src/components/common';
import { DayTabs } from '../../src/components/inspection/DayTabs';
import { OfficerDayView } from '../../src/components/inspection/OfficerDayView';
import { PaperText } from '../../src/components/inspection/PaperText';
import { RoadsideDocumentsSheet } from '../../src/components/inspection/RoadsideDocumentsSheet';
import { PinSheet } from '../../src/components/pin/PinSheet';
import { RoadsideTransferButton } from '../../src/components/transfers/RoadsideTransferButton';
import { useAccount } from '../../src/hooks/useAccount';
import { useExitAttempts } from '../../src/hooks/useExitAttempts';
import { useRoadsideReport } from '../../src/hooks/useInspection';
import { useLogToday } from '../../src/hooks/useLogDate';
import { useServices } from '../../src/hooks/useServices';

const SWIPE_EDGE_WIDTH = 32;

export default function InspectionScreen(): ReactNode {
  const { t } = useTranslation();
  const { session, i18n } = useServices();
  const { user } = useAccount();
  const query = useRoadsideReport();
  const { firstDate, lastDate } = getRoadsideRange(useLogToday());
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const date = selectedDate !== null && selectedDate >= firstDate ? selectedDate : lastDate;
  const isLogEmpty = query.data !== undefined && buildTimeline(query.data.rangeEvents).length === 0;
  const [isAskingPin, setIsAskingPin] = useState(false);
  const [isShowingDocuments, setIsShowingDocuments] = useState(false);
  const askForPin = (): void => setIsAskingPin(true);
  const backSwipe = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ left: 0, width: SWIPE_EDGE_WIDTH })
    .activeOffsetX(SWIPE_EDGE_WIDTH)
    .onStart(askForPin);
  useExitAttempts(askForPin);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <GestureDetector gesture={backSwipe} touchAction="pan-y">
      <Column grows collapsable={false}>
        <StatusBar style="dark" />
        <ScreenLayout
          isFullWidth
          scrolls={false}
          backgroundColor={PAPER_COLOR.background}
          footer={<RoadsideTransferButton isLogEmpty={isLogEmpty} />}
        >
          <Row>
            <Column grows>
              <PaperText variant="heading" role="heading">
                {t('inspection.title')}
              </PaperText>
              <PaperText variant="axis" isSecondary>
                {t('officer.subtitle')}
              </PaperText>
            </Column>
            <IconButton
              icon="documents-outline"
              color={PAPER_COLOR.text}
              label={t('officer.documents')}
              onPress={() => setIsShowingDocuments(true)}
            />
            <BadgeButton icon="lock-closed" color={PAPER_COLOR.text} label={t('common.back')} onPress={askForPin} />
          </Row>
          <DayTabs dates={listDates(firstDate, lastDate).reverse()} value={date} onChange={setSelectedDate} />
          <QueryView query={query}>{(report) => <OfficerDayView report={report} date={date} />}</QueryView>
        </ScreenLayout>
        {isShowingDocuments && (
          <RoadsideDocumentsSheet firstDate={firstDate} onClose={() => setIsShowingDocuments(false)} />
        )}
        {isAskingPin && (
          <I18nextProvider i18n={i18n}>
            <PinSheet
              user={user}
              onVerified={() => session.setPreferences({ isInspecting: false })}
              onClose={() => setIsAskingPin(false)}
            />
          </I18nextProvider>
        )}
      </Column>
    </GestureDetector>
  );
}
