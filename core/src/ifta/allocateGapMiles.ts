import { sumBy } from '../collections';
import type { DateRange, MileageAdjustment, UnallocatedMiles } from '../schemas';
import { getQuarter, listDates } from '../time';

/** Miles that an odometer gained without GPS. A shared gap runs from one quarter into a later one. */
export interface MileageGap extends DateRange {
  miles: number;
}

function isSharedGap({ firstDate, lastDate }: MileageGap): boolean {
  return getQuarter(firstDate) !== getQuarter(lastDate);
}

function overlapsQuarter({ firstDate, lastDate }: MileageGap, quarter: string): boolean {
  return getQuarter(firstDate) <= quarter && quarter <= getQuarter(lastDate);
}

/** Subtracts an allocation from the gaps of its quarter, and returns the miles that they had for it. */
function subtractAllocation(gaps: MileageGap[], { date, miles }: MileageAdjustment): number {
  const quarterGaps = gaps.filter((gap) => overlapsQuarter(gap, getQuarter(date)));
  const sharedGaps = quarterGaps.filter(isSharedGap);
  const gapsByPrecedence = new Set([
    ...sharedGaps.filter(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate),
    ...quarterGaps.filter((gap) => !isSharedGap(gap)),
    ...sharedGaps,
  ]);
  let allocatedMiles = 0;
  for (const gap of gapsByPrecedence) {
    const subtractedMiles = Math.min(gap.miles, miles - allocatedMiles);
    gap.miles -= subtractedMiles;
    allocatedMiles += subtractedMiles;
  }
  return allocatedMiles;
}

/** Until they are allocated, a shared gap's miles are divided among its quarters by their days. */
function describeRemainder(gap: MileageGap, quarter: string): Omit<UnallocatedMiles, 'vehicleId'> {
  if (!isSharedGap(gap)) return { miles: gap.miles, date: gap.lastDate };
  const dates = listDates(gap.firstDate, gap.lastDate);
  const quarterDates = dates.filter((date) => getQuarter(date) === quarter);
  return {
    miles: (gap.miles * quarterDates.length) / dates.length,
    date: quarterDates.at(-1) ?? gap.lastDate,
    sharedGap: { ...gap, miles: Math.round(gap.miles) },
  };
}

/**
 * Applies all of one truck's allocations, oldest first, to all of its gaps, and returns the result for `quarter`.
 * Positions that arrive after an allocation reduce the gaps, and that quarter's allocations shrink in proportion.
 */
export function allocateGapMiles(
  gaps: MileageGap[],
  allocations: MileageAdjustment[],
  quarter: string,
): { allocations: MileageAdjustment[]; remainders: Omit<UnallocatedMiles, 'vehicleId'>[] } {
  const remainingGaps = gaps.map(({ firstDate, lastDate, miles }) => ({ firstDate, lastDate, miles }));
  let availableMiles = 0;
  for (const allocation of allocations) {
    const allocatedMiles = subtractAllocation(remainingGaps, allocation);
    if (getQuarter(allocation.date) === quarter) availableMiles += allocatedMiles;
  }

  const quarterAllocations = allocations.filter(({ date }) => getQuarter(date) === quarter);
  const factor = availableMiles / sumBy(quarterAllocations, ({ miles }) => miles);
  return {
    allocations: quarterAllocations.map((allocation) => ({ ...allocation, miles: allocation.miles * factor })),
    remainders: remainingGaps
      .filter((gap) => overlapsQuarter(gap, quarter) && Math.round(gap.miles) > 0)
      .map((gap) => describeRemainder(gap, quarter)),
  };
}
