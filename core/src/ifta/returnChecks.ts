import { groupBy } from '../collections';
import type {
  FuelReceipt,
  IftaDifference,
  IftaLine,
  IftaRate,
  IftaReport,
  IftaReturn,
  UnallocatedMiles,
} from '../schemas';
import { getQuarter, getQuarterRange } from '../time';
import { sumDollars } from './computeReturn';

// Some jurisdictions' filing portals refuse a figure outside this range.
const MIN_PLAUSIBLE_MPG = 4;
const MAX_PLAUSIBLE_MPG = 10;

function listMpgProblems({ fuelTypes }: IftaReturn): IftaReturn['fuelTypes'] {
  return fuelTypes.filter(({ mpg }) => mpg === null || mpg < MIN_PLAUSIBLE_MPG || mpg > MAX_PLAUSIBLE_MPG);
}

export function listLinesWithoutRate({ jurisdictions }: IftaReturn): IftaLine[] {
  return jurisdictions.filter(({ isMember, rate }) => isMember && rate === null);
}

export function startsMidQuarter({ effectiveFrom }: IftaRate): boolean {
  return effectiveFrom !== getQuarterRange(getQuarter(effectiveFrom)).firstDate;
}

export type FilingProblem =
  | { kind: 'unallocated'; gap: UnallocatedMiles }
  | { kind: 'mpg'; totals: IftaReturn['fuelTypes'][number] }
  | { kind: 'missingRates' | 'provisionalRates'; lines: IftaLine[] }
  | { kind: 'duplicateReceipt' | 'implausibleReceipt' | 'undocumentedReceipt'; receipt: FuelReceipt }
  | { kind: 'odometerJump'; vehicleId: string; date: string; miles: number }
  | { kind: 'estimatedMiles'; vehicleId: string; miles: number };

/** Lists what to check before filing. What prevents the filing comes first. */
export function listFilingProblems(report: IftaReport): FilingProblem[] {
  const problems: FilingProblem[] = [];
  const linesWithoutRate = listLinesWithoutRate(report);
  const provisionalLines = report.jurisdictions.filter(({ rate }) => rate?.isProvisional);

  for (const gap of report.unallocatedMiles) problems.push({ kind: 'unallocated', gap });
  if (linesWithoutRate.length > 0) problems.push({ kind: 'missingRates', lines: linesWithoutRate });
  for (const totals of listMpgProblems(report)) problems.push({ kind: 'mpg', totals });
  if (provisionalLines.length > 0) problems.push({ kind: 'provisionalRates', lines: provisionalLines });
  for (const jump of report.odometerJumps) problems.push({ kind: 'odometerJump', ...jump });
  for (const estimate of report.estimatedMiles) problems.push({ kind: 'estimatedMiles', ...estimate });
  for (const receipt of report.duplicateReceipts) problems.push({ kind: 'duplicateReceipt', receipt });
  for (const receipt of report.implausibleReceipts) problems.push({ kind: 'implausibleReceipt', receipt });
  for (const receipt of report.undocumentedReceipts) problems.push({ kind: 'undocumentedReceipt', receipt });
  return problems;
}

export function canFileReturn({ totalTax, unallocatedMiles }: IftaReport): boolean {
  return totalTax !== null && unallocatedMiles.length === 0;
}

function getLineKey({ code, fuelType }: IftaLine): string {
  return `${code} ${fuelType}`;
}

/** Lists, per jurisdiction and fuel type, how much `current` exceeds `filed`. */
export function diffReturns(filed: IftaReturn, current: IftaReturn): IftaDifference[] {
  const currentLinesByKey = groupBy(current.jurisdictions, getLineKey);
  const filedLinesByKey = groupBy(filed.jurisdictions, getLineKey);
  const lineByKey = new Map([...current.jurisdictions, ...filed.jurisdictions].map((line) => [getLineKey(line), line]));
  const differences: IftaDifference[] = [];
  for (const [key, { code, fuelType }] of lineByKey) {
    const currentLines = currentLinesByKey.get(key) ?? [];
    const filedLines = filedLinesByKey.get(key) ?? [];
    const subtractField = (field: 'miles' | 'purchasedGallons' | 'taxDue'): number => {
      const currentValues = currentLines.map((line) => line[field] ?? 0);
      const negatedFiledValues = filedLines.map((line) => -(line[field] ?? 0));
      return sumDollars([...currentValues, ...negatedFiledValues]);
    };
    const miles = subtractField('miles');
    const purchasedGallons = subtractField('purchasedGallons');
    const taxDue = subtractField('taxDue');
    if (miles !== 0 || purchasedGallons !== 0 || taxDue !== 0)
      differences.push({ code, fuelType, miles, purchasedGallons, taxDue });
  }
  return differences;
}
