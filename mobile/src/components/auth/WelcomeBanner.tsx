import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLOR, SPACING, STATUS_COLOR } from '../../constants/theme';
import { AppText, Column } from '../common';

const LINE_STYLE = { fill: 'none', strokeWidth: 6, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function WelcomeBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="center" style={styles.header}>
      <Svg width={96} height={56} aria-hidden>
        <Path d="M4 6H24V50H42V28H72V6H92" stroke={COLOR.accent} {...LINE_STYLE} />
        <Path d="M42 28H72" stroke={STATUS_COLOR.D} {...LINE_STYLE} />
      </Svg>
      <AppText variant="total" role="heading">
        {t('common.appName')}
      </AppText>
      <AppText variant="detail" isCentered>
        {t('auth.tagline')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
