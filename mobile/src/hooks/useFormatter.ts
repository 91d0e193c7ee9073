import { Formatter } from '@dutyline/core';
import { useTranslation } from 'react-i18next';
import { useLogSettings } from './useLogSettings';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  return new Formatter(t, useLogSettings());
}

/** A driver compares a deadline with the phone's and the dash's clocks, not with the home terminal's. */
export function useDeadlineFormatter(): Formatter {
  const { t } = useTranslation();
  return new Formatter(t, new Intl.DateTimeFormat().resolvedOptions().timeZone);
}
