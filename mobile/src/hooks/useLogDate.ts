import { dateSchema, getLogDate, getLogSettings, MINUTE_MS } from '@dutyline/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useAccount } from './useAccount';
import { useLogSettings, useTimezone } from './useLogSettings';
import { useNames } from './useNames';
import { useNow } from './useNow';

/** Returns today's calendar date at the home terminal. */
export function useToday(): string {
  return getLogDate(useNow(MINUTE_MS), useTimezone());
}

/** Returns the date of the present log day. Before the terminal's day starts, that is yesterday's. */
export function useLogToday(): string {
  return getLogDate(useNow(MINUTE_MS), useLogSettings());
}

/** Returns a function that finds the log day of an instant in any driver's log. */
export function useDriverLogDates(): (driverId: string | null, timestamp: string) => string {
  const { user, company } = useAccount();
  const { findDriver } = useNames();
  return (driverId, timestamp) =>
    getLogDate(Date.parse(timestamp), getLogSettings({ user: findDriver(driverId) ?? user, company }));
}

/** Keeps the shown date in the route's `date` parameter, so that other screens can link to a day. */
export function useLogDate(): [date: string, setDate: (date: string) => void] {
  const today = useLogToday();
  const { date } = useLocalSearchParams();
  return [
    dateSchema.safeParse(date).data ?? today,
    (value) => router.setParams({ date: value === today ? undefined : value }),
  ];
}
