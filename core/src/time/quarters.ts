import { toTimestamp } from './durations';

/** Returns the quarter (YYYY-Qn) of `date`. */
export function getQuarter(date: string): string {
  return `${date.slice(0, 4)}-Q${Math.ceil(Number(date.slice(5, 7)) / 3)}`;
}

export function getQuarterRange(quarter: string): { firstDate: string; lastDate: string } {
  const [, year, number] = /^(\d{4})-Q([1-4])$/.exec(quarter)?.map(Number) ?? [];
  if (!year || !number) throw new RangeError(`quarter must match YYYY-Qn, received "${quarter}"`);
  return {
    firstDate: toTimestamp(Date.UTC(year, number * 3 - 3, 1)).slice(0, 10),
    lastDate: toTimestamp(Date.UTC(year, number * 3, 0)).slice(0, 10),
  };
}
