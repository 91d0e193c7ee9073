import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { COLOR, SPACING } from '../../constants/theme';
import { ListRow } from './ListRow';

export interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, detail, value, disabled, onChange }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      detail={detail}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          hitSlop={SPACING.md}
          thumbColor={COLOR.text}
          trackColor={{ false: COLOR.stale, true: COLOR.accent }}
        />
      }
    />
  );
}
