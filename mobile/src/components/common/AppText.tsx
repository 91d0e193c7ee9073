import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { COLOR, TYPOGRAPHY } from '../../constants/theme';

// Fraunces has no Cyrillic or Gurmukhi.
const SYSTEM_FONT_LANGUAGES = ['ru', 'pa'];
const MAX_FONT_SCALE = 1.6;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: string;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color, isCentered, style, ...props }: AppTextProps): ReactNode {
  const { i18n } = useTranslation();
  const isSecondary = variant === 'detail' || variant === 'overline' || variant === 'axis';
  const needsSystemFont = 'fontFamily' in TYPOGRAPHY[variant] && SYSTEM_FONT_LANGUAGES.includes(i18n.language);
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        needsSystemFont ? [styles.systemDisplay, { fontSize, lineHeight }] : TYPOGRAPHY[variant],
        { color: color ?? (isSecondary ? COLOR.secondaryText : COLOR.text) },
        styles.text,
        i18n.language === 'pa' && styles.gurmukhi,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  // Spacing would break the line that joins the letters.
  gurmukhi: { letterSpacing: 0 },
  systemDisplay: { fontWeight: TYPOGRAPHY.emphasis.fontWeight },
});
