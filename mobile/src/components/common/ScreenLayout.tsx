import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLOR, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Row';
import { useRefreshControl } from './useRefreshControl';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has a larger title, no back button, and the tab bar below it. */
  isTab?: boolean;
  headerAction?: ReactNode;
}

export interface ScreenLayoutProps extends Partial<ScreenHeaderProps> {
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  /** Set it to false when a child is a list or a map. */
  scrolls?: boolean;
  backgroundColor?: string;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Leaves the screen, also when a deep link opened it with nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function ScreenHeader({ title, subtitle, isTab, headerAction }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={[styles.header, !isTab && styles.headerWithBack]}>
      {!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />}
      <Column grows>
        <AppText role="heading" variant={isTab ? 'title' : 'heading'}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="detail">{subtitle}</AppText>}
      </Column>
      {headerAction}
    </Row>
  );
}

/** The root of every screen: safe areas, header, scrolling and keyboard avoidance. */
export function ScreenLayout({
  title,
  footer,
  scrolls = true,
  backgroundColor = COLOR.background,
  onRefresh,
  children,
  ...header
}: ScreenLayoutProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <SafeAreaView edges={header.isTab ? ['top', 'left', 'right'] : undefined} style={styles.fill}>
        {title !== undefined && <ScreenHeader title={title} {...header} />}
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, styles.scrollingContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 60, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  headerWithBack: { paddingLeft: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  scrollingContent: { flexGrow: 1, paddingBottom: SPACING.gutter },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
