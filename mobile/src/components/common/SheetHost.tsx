import { createContext, useCallback, useContext, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { I18nContext, I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccountContext } from '../../hooks/useAccount';
import { ViewedDriverContext } from '../../hooks/useLogSettings';

type SetSheet = (id: string, sheet: ReactNode) => void;

const SheetContext = createContext<SetSheet | null>(null);

/**
 * Draws sheets above the navigator and hides what is behind them from screen readers. React Native's Modal is not used,
 * because iOS presents only one at a time and nothing can cover it when the truck starts moving.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetById, setSheetById] = useState<Record<string, ReactNode>>({});
  const setSheet = useCallback<SetSheet>((id, sheet) => {
    setSheetById((previousSheets) => {
      const sheets = { ...previousSheets, [id]: sheet };
      if (sheet === null) delete sheets[id];
      return sheets;
    });
  }, []);

  const sheets = Object.entries(sheetById);
  return (
    <SheetContext value={setSheet}>
      <View collapsable={false} aria-hidden={sheets.length > 0} style={styles.content}>
        {children}
      </View>
      {sheets.map(([id, sheet], index) => (
        <View key={id} collapsable={false} aria-hidden={index < sheets.length - 1} style={StyleSheet.absoluteFill}>
          {sheet}
        </View>
      ))}
    </SheetContext>
  );
}

/** Renders `children` in the SheetHost. They keep the account, the viewed driver and the language, but are outside the screen's navigation context. */
export function SheetPortal({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const setSheet = useContext(SheetContext);
  const account = useContext(AccountContext);
  const viewedDriver = useContext(ViewedDriverContext);
  const { i18n } = useContext(I18nContext);
  useLayoutEffect(
    () =>
      setSheet?.(
        id,
        <I18nextProvider i18n={i18n}>
          <AccountContext value={account}>
            <ViewedDriverContext value={viewedDriver}>{children}</ViewedDriverContext>
          </AccountContext>
        </I18nextProvider>,
      ),
    [setSheet, id, account, viewedDriver, i18n, children],
  );
  useLayoutEffect(() => () => setSheet?.(id, null), [setSheet, id]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
