import { addDays, addMonths, getQuarter, getQuarterRange } from '../time';

const SUNDAY = 0;
const SATURDAY = 6;

/** A return is due on the last day of the month after its quarter, or on the Monday after a weekend. */
export function getDueDate(quarter: string): string {
  const nextQuarterStart = addDays(getQuarterRange(quarter).lastDate, 1);
  let dueDate = addDays(addMonths(nextQuarterStart, 1), -1);
  while ([SATURDAY, SUNDAY].includes(new Date(dueDate).getUTCDay())) dueDate = addDays(dueDate, 1);
  return dueDate;
}

export function getLastEndedQuarter(today: string): string {
  return getQuarter(addDays(getQuarterRange(getQuarter(today)).firstDate, -1));
}
