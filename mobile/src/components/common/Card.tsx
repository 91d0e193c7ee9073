import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { COLOR, CORNER, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Column } from './Row';

export const CARD_SURFACE: ViewStyle = {
  backgroundColor: COLOR.card,
  borderColor: COLOR.border,
  borderWidth: 1,
  borderRadius: CORNER.card,
};

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[CARD_SURFACE, styles.card, style]} {...props} />;
}

/** A card of ListRows, with an optional label above it. */
export function ListCard({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText variant="overline" role="heading">
          {title}
        </AppText>
      )}
      <View style={[CARD_SURFACE, styles.listCard]}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.gutter, gap: SPACING.md },
  listCard: { overflow: 'hidden' },
  // Hides the top border of the first row.
  rows: { marginTop: -1 },
});
