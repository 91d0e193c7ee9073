import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLOR, CORNER, MAX_FORM_WIDTH, SPACING } from '../../constants/theme';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Row';
import { SheetPortal } from './SheetHost';

const DISMISS_DISTANCE = 96;
const SLIDE_ANIMATION = { duration: 200 };

export interface ModalSheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetFrame({ title, onClose, footer, children }: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useAndroidBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    offsetY.set(withTiming(0, SLIDE_ANIMATION));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0, SLIDE_ANIMATION));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + SPACING.gutter }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.dragHandle} />
            <Row justify="space-between" style={styles.header}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet for a short task. It is open while it is mounted. */
export function ModalSheet(props: ModalSheetProps): ReactNode {
  return (
    <SheetPortal>
      <SheetFrame {...props} />
    </SheetPortal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: COLOR.backdrop },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    backgroundColor: COLOR.card,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: CORNER.pill,
    backgroundColor: COLOR.border,
  },
  header: { paddingLeft: SPACING.gutter, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.gutter },
});
