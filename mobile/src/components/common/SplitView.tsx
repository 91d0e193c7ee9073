import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { COLOR, LIST_PANE_WIDTH } from '../../constants/theme';
import { ClosePaneContext, ListPaneContext, useOpenDetail, type Detail } from '../../hooks/useDetailPane';
import { useIsWide, useLayoutSize } from '../../hooks/useLayout';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LayoutArea } from './LayoutArea';
import { ListRow, type ListRowProps } from './ListRow';
import { Column } from './Row';

interface SplitViewProps {
  /** Fills the second pane until a row is chosen. */
  placeholder: EmptyStateProps;
  /** The list's screen. */
  children: ReactNode;
}

/** On a wide screen, its DetailRows open beside the list. A detail stays open, alone, when the screen becomes narrow. */
export function SplitView({ placeholder, children }: SplitViewProps): ReactNode {
  const isWide = useIsWide();
  const { height } = useLayoutSize();
  const [detail, setDetail] = useState<Detail | null>(null);
  const narrowListStyle = detail ? styles.hidden : styles.fill;

  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : narrowListStyle}>
        <ListPaneContext value={isWide ? { selectedHref: detail?.href, showDetail: setDetail } : null}>
          <SafeAreaProvider>{children}</SafeAreaProvider>
        </ListPaneContext>
      </View>
      {detail && (
        <ClosePaneContext key={detail.href} value={() => setDetail(null)}>
          <LayoutArea initialSize={{ width: LIST_PANE_WIDTH, height }}>
            <SafeAreaProvider>{detail.element}</SafeAreaProvider>
          </LayoutArea>
        </ClosePaneContext>
      )}
      {isWide && !detail && (
        <Column grows justify="center">
          <EmptyState {...placeholder} />
        </Column>
      )}
    </View>
  );
}

/** A ListRow that opens a detail. */
export function DetailRow({ href, element, ...row }: Omit<ListRowProps, 'onPress'> & Detail): ReactNode {
  const openDetail = useOpenDetail();
  const isSelected = useContext(ListPaneContext)?.selectedHref === href;
  return <ListRow {...row} isSelected={isSelected} onPress={() => openDetail({ href, element })} />;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: COLOR.background },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderColor: COLOR.border },
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
