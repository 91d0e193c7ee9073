import { AppText, BadgeButton, Card, Row } from '@dutyline/mobile/src/components/common';
import { COLOR } from '@dutyline/mobile/src/constants/theme';
import { useAsyncAction } from '@dutyline/mobile/src/hooks/useAsyncAction';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function PanelSection({
  title,
  status,
  children,
}: {
  title: string;
  status?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card style={styles.compact}>
      <AppText variant="overline">{title}</AppText>
      {status !== undefined && (
        <AppText variant="detail" selectable>
          {status}
        </AppText>
      )}
      <Row wraps style={styles.compact}>
        {children}
      </Row>
    </Card>
  );
}

export function PanelButton({
  label,
  isOn,
  onPress,
}: {
  label: string;
  isOn?: boolean;
  onPress: () => unknown;
}): ReactNode {
  const action = useAsyncAction(async () => onPress());
  return (
    <>
      <BadgeButton
        label={action.isRunning ? 'Working…' : label}
        color={COLOR.accent}
        isFilled={isOn}
        onPress={action.run}
      />
      {action.error instanceof Error && (
        <AppText variant="detail" color={COLOR.error}>
          {action.error.message}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ compact: { rowGap: 0 } });
