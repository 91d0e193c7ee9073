import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLOR, MAX_FORM_WIDTH, SPACING } from '../../constants/theme';
import { useClosePage } from '../../hooks/useDetailPane';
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
  /** By default, the content is at most as wide as a form. */
  isFullWidth?: boolean;
  backgroundColor?: string;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

function ScreenHeader({ title, subtitle, isTab, headerAction }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const closePage = useClosePage();
  return (
    <Row wraps={isTab} gap="xs" style={[styles.header, !isTab && styles.headerWithBack]}>
      {!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={closePage} />}
      <Column grows={!isTab} style={isTab && styles.tabTitle}>
        <AppText role="heading" variant={isTab ? 'title' : 'heading'}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="detail">{subtitle}</AppText>}
      </Column>
      {headerAction && <Row>{headerAction}</Row>}
    </Row>
  );
}

/** The root of every screen: safe areas, header, scrolling and keyboard avoidance. */
export function ScreenLayout({
  title,
  footer,
  scrolls = true,
  isFullWidth = false,
  backgroundColor = COLOR.background,
  onRefresh,
  children,
  ...header
}: ScreenLayoutProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const widthStyle = !isFullWidth && styles.limitedWidth;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <SafeAreaView edges={header.isTab ? ['top', 'left', 'right'] : undefined} style={styles.fill}>
        {title !== undefined && (
          <View style={widthStyle}>
            <ScreenHeader title={title} {...header} />
          </View>
        )}
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, styles.scrollingContent, widthStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content, widthStyle]}>{children}</View>
        )}
        {Boolean(footer) && <View style={[styles.footer, styles.limitedWidth]}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // It keeps its own width, so that with large text the actions move below it.
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
  limitedWidth: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  header: { minHeight: 60, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  headerWithBack: { paddingLeft: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  scrollingContent: { flexGrow: 1, paddingBottom: SPACING.gutter },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
