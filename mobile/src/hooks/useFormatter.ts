import { Formatter, getTimezoneAt, getUtcOffsetMinutes, type Calendar } from '@dutyline/core';
import { useTranslation } from 'react-i18next';
import { useLogSettings } from './useLogSettings';

function differsFromPhoneZone(terminalCalendar: Calendar, epochMs: number): boolean {
  const phoneOffsetMinutes = -new Date(epochMs).getTimezoneOffset();
  return getUtcOffsetMinutes(epochMs, getTimezoneAt(epochMs, terminalCalendar)) !== phoneOffsetMinutes;
}

/** Times are in the home terminal's zone, and are labelled with it when the phone is in another. */
export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const settings = useLogSettings();
  return new Formatter(t, settings, (epochMs) => differsFromPhoneZone(settings, epochMs));
}

/** A driver compares a deadline with the phone's and the dash's clocks, not with the home terminal's. */
export function useDeadlineFormatter(): Formatter {
  const { t } = useTranslation();
  const settings = useLogSettings();
  const phoneTimezone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return new Formatter(t, phoneTimezone, (epochMs) => differsFromPhoneZone(settings, epochMs));
}
