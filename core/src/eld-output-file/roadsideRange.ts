import { dateRangeSchema, parseOrRefuse, type DateRange } from '../schemas';
import { addDays } from '../time';

/** 49 CFR 395 Appendix A 4.9.1(a): today and the previous 7 days. */
export function getRoadsideRange(today: string): DateRange {
  return { firstDate: addDays(today, -7), lastDate: today };
}

/** Fills the omitted dates of a request from the roadside range, and validates the result. */
export function resolveDateRange({ firstDate, lastDate }: Partial<DateRange>, today: string): DateRange {
  const range = getRoadsideRange(lastDate ?? today);
  return parseOrRefuse(dateRangeSchema, { ...range, firstDate: firstDate ?? range.firstDate });
}
