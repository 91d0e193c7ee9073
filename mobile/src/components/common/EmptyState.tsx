import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Row';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" align="center" style={styles.container}>
      <Icon name={icon} size="large" />
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {text !== undefined && (
        <AppText variant="detail" isCentered>
          {text}
        </AppText>
      )}
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.gutter } });
