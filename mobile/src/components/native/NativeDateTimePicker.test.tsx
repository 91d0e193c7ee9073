import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../../adapters/types';
import type { ModalSheetProps } from '../common';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key: string) => key, i18n: { language: 'en' } }) }));
jest.mock('../common', () => {
  const { Button } = require('react-native');
  return {
    Button: jest.fn(({ label, onPress }) => <Button title={label} onPress={onPress} />),
    ModalSheet: ({ children, footer }: ModalSheetProps) => (
      <>
        {children}
        {footer}
      </>
    ),
  };
});

const SELECTED_MS = Date.parse('2026-07-01T15:30:00Z');
const PROPS: DateTimePickerProps = {
  mode: 'time',
  title: 'Start',
  valueMs: Date.parse('2026-07-01T12:00:00Z'),
  timezone: 'America/Chicago',
  onSelect: jest.fn(),
  onClose: jest.fn(),
};

function getPicker() {
  return screen.UNSAFE_getByType(DateTimePicker);
}

function changeValue() {
  act(() => getPicker().props.onValueChange({}, new Date(SELECTED_MS)));
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativeDateTimePicker {...PROPS} />);
});

it('shows the value in the given time zone', () => {
  expect(getPicker().props).toMatchObject({ value: new Date(PROPS.valueMs), timeZoneName: 'America/Chicago' });
});

if (Platform.OS === 'android') {
  it('selects the value that the dialog confirms', () => {
    changeValue();

    expect(PROPS.onSelect).toHaveBeenCalledWith(SELECTED_MS);
    expect(PROPS.onClose).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'])('closes without a selection at %s', (eventName) => {
    getPicker().props[eventName]();

    expect(PROPS.onClose).toHaveBeenCalledTimes(1);
    expect(PROPS.onSelect).not.toHaveBeenCalled();
  });

  it('does not reopen the dialog when the parent renders', () => {
    screen.rerender(<NativeDateTimePicker {...PROPS} onClose={jest.fn()} />);

    expect(DateTimePicker).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'ios') {
  it('selects nothing before Done is pressed', () => {
    changeValue();

    expect(PROPS.onSelect).not.toHaveBeenCalled();
  });

  it('selects the last value when Done is pressed', () => {
    changeValue();

    fireEvent.press(screen.getByText('common.done'));

    expect(PROPS.onSelect).toHaveBeenCalledWith(SELECTED_MS);
    expect(PROPS.onClose).toHaveBeenCalledTimes(1);
  });
}
