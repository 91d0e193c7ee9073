import { getQuarter, quarterQuerySchema } from '@dutyline/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useToday } from './useLogDate';

/** Keeps the shown quarter in the route's `quarter` parameter. */
export function useQuarter(): [quarter: string, setQuarter: (quarter: string) => void] {
  const today = useToday();
  return [
    quarterQuerySchema.safeParse(useLocalSearchParams()).data?.quarter ?? getQuarter(today),
    (quarter) => router.setParams({ quarter }),
  ];
}
