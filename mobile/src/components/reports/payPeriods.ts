import { addDays, addMonths, getMonth, getWeekRange, type DateRange } from '@dutyline/core';

export const PAY_PERIODS = ['thisWeek', 'lastWeek', 'lastTwoWeeks', 'lastMonth'] as const;
export type PayPeriod = (typeof PAY_PERIODS)[number];

export function getPayPeriodRange(period: PayPeriod, today: string): DateRange {
  const lastWeek = getWeekRange(addDays(today, -7));
  const monthStart = `${getMonth(today)}-01`;
  switch (period) {
    case 'thisWeek':
      return { firstDate: getWeekRange(today).firstDate, lastDate: today };
    case 'lastWeek':
      return lastWeek;
    case 'lastTwoWeeks':
      return { ...lastWeek, firstDate: addDays(lastWeek.firstDate, -7) };
    case 'lastMonth':
      return { firstDate: addMonths(monthStart, -1), lastDate: addDays(monthStart, -1) };
  }
}
