import { getUtcDate } from './dates';

/** Returns the quarter (YYYY-Qn) of `date`. */
export function getQuarter(date: string): string {
  return `${date.slice(0, 4)}-Q${Math.ceil(Number(date.slice(5, 7)) / 3)}`;
}

export function getQuarterRange(quarter: string): { firstDate: string; lastDate: string } {
  const [, year, number] = /^(\d{4})-Q([1-4])$/.exec(quarter)?.map(Number) ?? [];
  if (!year || !number) throw new RangeError(`quarter must match YYYY-Qn, received "${quarter}"`);
  return {
    firstDate: getUtcDate(Date.UTC(year, number * 3 - 3, 1)),
    lastDate: getUtcDate(Date.UTC(year, number * 3, 0)),
  };
}
