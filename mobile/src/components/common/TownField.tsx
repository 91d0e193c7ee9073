import { searchTowns, type NamedLocation } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { ListCard } from './Card';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';
import { SearchField, ValueField, type FormFieldProps } from './TextField';

const MAX_VISIBLE_TOWNS = 12;

interface TownFieldProps {
  label: string;
  value: NamedLocation | null | undefined;
  errorCode?: string;
  hint?: string;
  /** Listed before the towns, and before anything is typed. */
  suggestions?: NamedLocation[];
  onChange: (location: NamedLocation) => void;
}

function TownSearch({ suggestions = [], onChange }: Pick<TownFieldProps, 'suggestions' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matchingSuggestions = suggestions.filter(({ name }) =>
    name.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const locations = [...matchingSuggestions, ...searchTowns(search)].slice(0, MAX_VISIBLE_TOWNS);
  return (
    <>
      <SearchField label={t('towns.search')} value={search} onChange={setSearch} />
      {locations.length > 0 && (
        <ListCard>
          {locations.map((location) => (
            <ListRow
              key={`${location.name} ${location.lat}`}
              icon="location-outline"
              title={location.name}
              onPress={() => onChange(location)}
            />
          ))}
        </ListCard>
      )}
      <AppText variant="detail">{t('towns.hint')}</AppText>
    </>
  );
}

/** Picks a town of the bundled gazetteer. It works offline. */
export function TownField({ value, suggestions, onChange, ...field }: TownFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chooseLocation = (location: NamedLocation): void => {
    setIsOpen(false);
    onChange(location);
  };
  return (
    <>
      <ValueField {...field} text={value?.name} icon="search" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title={field.label} onClose={() => setIsOpen(false)}>
          <TownSearch suggestions={suggestions} onChange={chooseLocation} />
        </ModalSheet>
      )}
    </>
  );
}

export function FormTownField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & Pick<TownFieldProps, 'label' | 'hint' | 'suggestions'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TownField {...props} value={field.value} errorCode={fieldState.error && 'required'} onChange={field.onChange} />
  );
}
