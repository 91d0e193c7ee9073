import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grows?: boolean;
  wraps?: boolean;
}

export function Column({ gap, align, justify, grows, wraps, style, ...props }: FlexProps): ReactNode {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grows && styles.growing, wraps && styles.wrapping, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column gap={gap} align={align} style={[styles.row, style]} {...props} />;
}

/** Two form fields of equal width on one line. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <Column grows>{first}</Column>
      <Column grows>{second}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  growing: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
