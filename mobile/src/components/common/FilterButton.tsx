import { useState, type ReactNode } from 'react';
import { COLOR } from '../../constants/theme';
import type { Option } from '../../utils/Option';
import { BadgeButton } from './Badge';
import { OptionSheet } from './SelectField';

interface FilterButtonProps<Value> {
  label: string;
  /** The first is the default, for which the button shows `label`. */
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterButton<Value>(props: FilterButtonProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = props.options.slice(1).find(({ value }) => value === props.value);
  return (
    <>
      <BadgeButton
        icon="chevron-down"
        color={COLOR.accent}
        isFilled={chosenOption !== undefined}
        label={chosenOption?.label ?? props.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
