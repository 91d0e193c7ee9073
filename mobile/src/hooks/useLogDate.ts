import { dateSchema, getLogDate, MINUTE_MS } from '@dutyline/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useAccount } from './useAccount';
import { useNow } from './useNow';

/** Returns today's date in the company's time zone. */
export function useToday(): string {
  return getLogDate(useNow(MINUTE_MS), useAccount().company.timezone);
}

/** Keeps the shown date in the route's `date` parameter, so that other screens can link to a day. */
export function useLogDate(): [date: string, setDate: (date: string) => void] {
  const today = useToday();
  const { date } = useLocalSearchParams();
  return [
    dateSchema.safeParse(date).data ?? today,
    (value) => router.setParams({ date: value === today ? undefined : value }),
  ];
}
