import { groupBy } from '../collections';
import type { IftaDifference, IftaLine, IftaReport, IftaReturn } from '../schemas';
import { sumDollars } from './computeReturn';

// Some jurisdictions' filing portals refuse a figure outside this range.
const MIN_PLAUSIBLE_MPG = 4;
const MAX_PLAUSIBLE_MPG = 10;

export function listMpgProblems({ fuelTypes }: IftaReturn): IftaReturn['fuelTypes'] {
  return fuelTypes.filter(({ mpg }) => mpg === null || mpg < MIN_PLAUSIBLE_MPG || mpg > MAX_PLAUSIBLE_MPG);
}

export function listLinesWithoutRate({ jurisdictions }: IftaReturn): IftaLine[] {
  return jurisdictions.filter(({ isMember, rate }) => isMember && rate === null);
}

export function countFilingProblems(report: IftaReport): number {
  return (
    report.unallocatedMiles.length +
    report.duplicateReceipts.length +
    listMpgProblems(report).length +
    listLinesWithoutRate(report).length
  );
}

/** Lists, per jurisdiction and fuel type, how much `current` exceeds `filed`. */
export function diffReturns(filed: IftaReturn, current: IftaReturn): IftaDifference[] {
  const signedLines = [
    ...current.jurisdictions.map((line) => ({ line, sign: 1 })),
    ...filed.jurisdictions.map((line) => ({ line, sign: -1 })),
  ];
  return [...groupBy(signedLines, ({ line }) => `${line.code} ${line.fuelType}`).values()].flatMap((group) => {
    const subtractField = (field: 'miles' | 'purchasedGallons' | 'taxDue'): number =>
      sumDollars(group.map(({ line, sign }) => sign * (line[field] ?? 0)));
    const amounts = {
      miles: subtractField('miles'),
      purchasedGallons: subtractField('purchasedGallons'),
      taxDue: subtractField('taxDue'),
    };
    const line = group[0]?.line;
    return line && Object.values(amounts).some(Boolean)
      ? [{ code: line.code, fuelType: line.fuelType, ...amounts }]
      : [];
  });
}
