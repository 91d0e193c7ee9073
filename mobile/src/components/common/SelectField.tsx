import { JURISDICTION_NAMES } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import type { Option } from '../../utils/Option';
import { AppText } from './AppText';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';
import { SearchField, ValueField, type FormFieldProps } from './TextField';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;
const MAX_VISIBLE_OPTIONS = 70;

export const JURISDICTION_OPTIONS: Option<string>[] = Object.entries(JURISDICTION_NAMES).map(([code, name]) => ({
  value: code,
  label: `${name} (${code})`,
}));

interface SelectProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** It is rendered inside the sheet's portal, so that a typed character and the search text change in one commit. */
function OptionList<Value>({
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter((option) =>
    `${option.label} ${option.detail ?? ''}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const chooseOption = (option: Option<Value>): void => {
    onClose();
    onChange(option.value);
  };
  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      )}
      {matches.length === 0 ? (
        <AppText variant="detail" isCentered>
          {t('common.noMatches')}
        </AppText>
      ) : (
        <ListCard>
          {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              detail={option.detail}
              isSelected={option.value === value}
              trailing={
                option.value === value ? (
                  <Icon name="checkmark-circle" color={COLOR.accent} />
                ) : (
                  <Icon name="ellipse-outline" />
                )
              }
              onPress={() => chooseOption(option)}
            />
          ))}
        </ListCard>
      )}
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <AppText variant="detail" isCentered>
          {t('common.searchForMore')}
        </AppText>
      )}
    </>
  );
}

export function OptionSheet<Value>(props: SelectProps<Value> & { onClose: () => void }): ReactNode {
  return (
    <ModalSheet title={props.label} onClose={props.onClose}>
      <OptionList {...props} />
    </ModalSheet>
  );
}

export function SelectField<Value>({
  errorCode,
  hint,
  ...select
}: SelectProps<Value> & { errorCode?: string; hint?: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = select.options.find((option) => option.value === select.value);
  return (
    <>
      <ValueField
        label={select.label}
        text={selectedOption?.label}
        icon="chevron-down"
        errorCode={errorCode}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...select} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...select
}: FormFieldProps<Values, Output> & {
  label: string;
  hint?: string;
  options: Option<unknown>[];
  onChange?: (value: unknown) => void;
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const changeValue = (value: unknown): void => {
    field.onChange(value);
    onChange?.(value);
  };
  return <SelectField {...select} value={field.value} onChange={changeValue} errorCode={fieldState.error?.message} />;
}
