import { filterCombinationDefects, listAssetIds, type Combination, type Defect } from '@dutyline/core';
import { DEFECT_TOPICS, readCombinationDefects } from '../lib/defects/defects';
import { useFleet } from './useCompanyState';
import { useLocalQuery } from './useLocalQuery';

export function useCombinationDefects({ vehicleId, trailerNumbers }: Combination): Defect[] {
  const { trailers, defects: allDefects } = useFleet();
  const combination = { vehicleId, trailerNumbers };
  const defects = filterCombinationDefects(allDefects, trailers, combination);
  const key = ['defects', combination, listAssetIds(trailers, combination), defects];
  return (
    useLocalQuery(key, DEFECT_TOPICS, (reader) => readCombinationDefects(reader, { defects, trailers }, combination))
      .data ?? []
  );
}
