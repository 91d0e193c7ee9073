import { getLastEndedQuarter, getQuarter, iftaRoutes, quarterQuerySchema } from '@dutyline/core';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useToday } from './useLogDate';
import { useServerQuery } from './useServerQuery';

function useQuarterParam(): string | undefined {
  return quarterQuerySchema.safeParse(useLocalSearchParams()).data?.quarter;
}

/** Returns the quarter in the route's `quarter` parameter, or else the present one. */
export function useQuarter(): string {
  const today = useToday();
  return useQuarterParam() ?? getQuarter(today);
}

/**
 * Like `useQuarter`, but defaults to the last ended quarter while its return waits to be filed. It is undefined until
 * the server has answered or failed. The default goes into the route, so that filing does not change the view.
 */
export function useFilingQuarter(): string | undefined {
  const today = useToday();
  const chosenQuarter = useQuarterParam();
  const endedQuarter = getLastEndedQuarter(today);
  const {
    data: report,
    isPending,
    failureCount,
  } = useServerQuery(iftaRoutes.getReport, { query: { quarter: endedQuarter } }, { isEnabled: !chosenQuarter });

  let defaultQuarter: string | undefined;
  if (report && report.fuelTypes.length > 0 && !report.filedAt) defaultQuarter = endedQuarter;
  else if (!isPending || failureCount > 0) defaultQuarter = getQuarter(today);

  const navigation = useNavigation<{ setParams(params: { quarter: string }): void }>();
  useEffect(() => {
    if (!chosenQuarter && defaultQuarter) navigation.setParams({ quarter: defaultQuarter });
  }, [navigation, chosenQuarter, defaultQuarter]);
  return chosenQuarter ?? defaultQuarter;
}
