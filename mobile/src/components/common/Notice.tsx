import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, CORNER, getTintStyle, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translateError } from '../../utils/errorText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Row';

const TONES = {
  info: { color: COLOR.accent, icon: 'information-circle-outline' },
  success: { color: COLOR.success, icon: 'checkmark-circle-outline' },
  warning: { color: COLOR.warning, icon: 'alert-circle-outline' },
  error: { color: COLOR.error, icon: 'warning-outline' },
} as const;

interface NoticeProps {
  text: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ text, title, tone = 'info', icon = TONES[tone].icon, children }: NoticeProps): ReactNode {
  const { color } = TONES[tone];
  useAnnouncement(tone === 'error' ? text : undefined);
  return (
    <Column gap="sm" style={[styles.notice, getTintStyle(color)]}>
      <Row accessible role={tone === 'error' ? 'alert' : undefined} gap="md" align="flex-start">
        <Icon name={icon} color={color} />
        <Column grows>
          {title !== undefined && <AppText variant="emphasis">{title}</AppText>}
          <AppText variant="detail" color={COLOR.text}>
            {text}
          </AppText>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return error ? <Notice tone="error" text={translateError(t, error)} /> : null;
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md, borderRadius: CORNER.control, borderWidth: 1 } });
