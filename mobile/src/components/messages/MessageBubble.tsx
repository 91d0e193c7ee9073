import { joinDetails, type Message, type SyncState } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, getTintStyle, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Card } from '../common';
import { PhotoThumbnail } from '../media/PhotoThumbnail';

export type ListedMessage = Message & { syncState?: SyncState };

function getDeliveryState({
  syncState = 'synced',
  readAt,
  deliveredAt,
}: ListedMessage): 'local' | 'failed' | 'sent' | 'delivered' | 'read' {
  if (syncState !== 'synced') return syncState;
  if (readAt) return 'read';
  return deliveredAt ? 'delivered' : 'sent';
}

export function MessageBubble({
  message,
  isOwnSide,
  children,
}: {
  message: ListedMessage;
  isOwnSide: boolean;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { kind, text, photoKey, senderName, writtenAt, isFromDriver } = message;
  return (
    <Card style={[styles.bubble, isOwnSide ? styles.ownSide : styles.otherSide]}>
      {kind !== 'text' && (
        <AppText
          variant="overline"
          color={kind === 'refusal' || kind === 'malfunctionNotice' ? COLOR.warning : COLOR.accent}
        >
          {t(`messages.kinds.${kind}`)}
        </AppText>
      )}
      {photoKey && <PhotoThumbnail photoKey={photoKey} />}
      {text !== '' && <AppText selectable>{text}</AppText>}
      {children}
      <AppText variant="axis">
        {joinDetails(
          !isFromDriver && senderName,
          formatter.formatDateTime(writtenAt),
          isOwnSide && t(`messages.states.${getDeliveryState(message)}`),
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', padding: SPACING.md, gap: SPACING.xs, marginVertical: SPACING.xs },
  ownSide: { alignSelf: 'flex-end', ...getTintStyle(COLOR.accent) },
  otherSide: { alignSelf: 'flex-start' },
});
