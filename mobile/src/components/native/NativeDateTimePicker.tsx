import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../../adapters/types';
import { Button, ModalSheet } from '../common';

function AndroidDialog({ mode, valueMs, maximumMs, timezone, onSelect, onClose }: DateTimePickerProps): ReactNode {
  // Created once: the library reopens its dialog, and loses the selection, whenever a prop changes.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode={mode}
      value={new Date(valueMs)}
      maximumDate={maximumMs === undefined ? undefined : new Date(maximumMs)}
      timeZoneName={timezone}
      onDismiss={onClose}
      onError={onClose}
      onValueChange={(_event, date) => {
        onClose();
        onSelect(date.getTime());
      }}
    />
  ));
  return dialog;
}

function IosSheet({ mode, title, valueMs, maximumMs, timezone, onSelect, onClose }: DateTimePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [value, setValue] = useState(new Date(valueMs));
  const confirmValue = (): void => {
    onClose();
    onSelect(value.getTime());
  };
  return (
    <ModalSheet title={title} onClose={onClose} footer={<Button label={t('common.done')} onPress={confirmValue} />}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="dark"
        locale={i18n.language}
        value={value}
        maximumDate={maximumMs === undefined ? undefined : new Date(maximumMs)}
        timeZoneName={timezone}
        onValueChange={(_event, date) => setValue(date)}
      />
    </ModalSheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;
