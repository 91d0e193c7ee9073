import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutContext, type LayoutSize } from '../../hooks/useLayout';

/** Fills its parent, and makes its children lay themselves out for that size. */
export function LayoutArea({
  initialSize = null,
  children,
}: {
  initialSize?: LayoutSize | null;
  children: ReactNode;
}): ReactNode {
  const [size, setSize] = useState(initialSize);
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <LayoutContext value={size}>{children}</LayoutContext>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
