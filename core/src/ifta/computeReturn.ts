import { Decimal } from 'decimal.js';
import { compareText, groupBy, sumBy } from '../collections';
import { JURISDICTION_NAMES } from '../geo';
import type { FuelType, IftaLine, IftaRate, IftaReturn } from '../schemas';

const NON_MEMBER_CODES = ['AK', 'DC', 'HI', 'MX', 'NT', 'NU', 'PR', 'YT'];

/** Miles or fuel of one day. A null jurisdiction holds miles without GPS, which count only toward the MPG. */
export interface IftaActivity {
  fuelType: FuelType;
  jurisdiction: string | null;
  date: string;
  miles?: number;
  exemptMiles?: number;
  gallons?: number;
}

/** Rounds ties away from zero. Adding 0 turns a negative zero into zero. */
function roundDecimal(value: Decimal, decimalCount = 0): number {
  return value.toDecimalPlaces(decimalCount, Decimal.ROUND_HALF_UP).toNumber() + 0;
}

function sumRounded(activities: IftaActivity[], field: 'miles' | 'exemptMiles' | 'gallons'): number {
  return roundDecimal(activities.reduce((total, activity) => total.plus(activity[field] ?? 0), new Decimal(0)));
}

export function sumDollars(amounts: number[]): number {
  return roundDecimal(Decimal.sum(0, ...amounts), 2);
}

/** Returns null without miles or without fuel. */
export function computeMpg(miles: number, gallons: number): number | null {
  const mpg = gallons > 0 ? roundDecimal(Decimal.div(miles, gallons), 2) : 0;
  return mpg > 0 ? mpg : null;
}

function findRate(rates: IftaRate[], date: string): IftaRate | null {
  return rates.findLast(({ effectiveFrom }) => effectiveFrom <= date) ?? null;
}

type LineQuantities = Pick<
  IftaLine,
  'code' | 'fuelType' | 'rate' | 'isMember' | 'miles' | 'taxableMiles' | 'purchasedGallons'
>;

/** A jurisdiction whose rate changes within the quarter gets one line per rate. */
function listLineQuantities(fuelType: FuelType, activities: IftaActivity[], allRates: IftaRate[]): LineQuantities[] {
  return [...groupBy(activities, ({ jurisdiction }) => jurisdiction)].flatMap(([code, codeActivities]) => {
    if (code === null) return [];
    const isMember = !NON_MEMBER_CODES.includes(code);
    const rates = allRates
      .filter((rate) => rate.jurisdiction === code && rate.fuelType === fuelType)
      .sort((left, right) => compareText(left.effectiveFrom, right.effectiveFrom));

    return [...groupBy(codeActivities, ({ date }) => findRate(rates, date))].map(([rate, period]) => {
      const miles = sumRounded(period, 'miles');
      const taxableMiles = isMember ? Math.max(0, miles - sumRounded(period, 'exemptMiles')) : 0;
      return { code, fuelType, rate, isMember, miles, taxableMiles, purchasedGallons: sumRounded(period, 'gallons') };
    });
  });
}

function computeLine(quantities: LineQuantities, mpg: number | null): IftaLine {
  const { isMember, taxableMiles, purchasedGallons, rate } = quantities;
  if (!isMember) return { ...quantities, taxableGallons: 0, netGallons: 0, surchargeDue: 0, taxDue: 0 };
  if (mpg === null) return { ...quantities, taxableGallons: null, netGallons: null, surchargeDue: null, taxDue: null };

  const taxableGallons = roundDecimal(Decimal.div(taxableMiles, mpg));
  const netGallons = taxableGallons - purchasedGallons;
  if (!rate) return { ...quantities, taxableGallons, netGallons, surchargeDue: null, taxDue: null };

  // Purchases never offset a surcharge.
  const surchargeDue = roundDecimal(Decimal.mul(taxableGallons, rate.surchargePerGallon), 2);
  return {
    ...quantities,
    taxableGallons,
    netGallons,
    surchargeDue,
    taxDue: sumDollars([roundDecimal(Decimal.mul(netGallons, rate.ratePerGallon), 2), surchargeDue]),
  };
}

/** The part of a return for one fuel type. */
type FuelSchedule = IftaReturn['fuelTypes'][number] & { lines: IftaLine[] };

function getSortKey({ code, rate }: IftaLine): string {
  return `${JURISDICTION_NAMES[code]} ${rate?.effectiveFrom ?? ''}`;
}

function computeSchedule(fuelType: FuelType, activities: IftaActivity[], rates: IftaRate[]): FuelSchedule {
  const quantities = listLineQuantities(fuelType, activities, rates).filter(
    ({ miles, purchasedGallons }) => miles > 0 || purchasedGallons > 0,
  );
  const unlocatedActivities = activities.filter(({ jurisdiction }) => jurisdiction === null);
  const totalMiles = sumBy(quantities, ({ miles }) => miles) + sumRounded(unlocatedActivities, 'miles');
  const totalGallons = sumRounded(activities, 'gallons');
  const mpg = computeMpg(totalMiles, totalGallons);
  const lines = quantities
    .map((line) => computeLine(line, mpg))
    .sort((left, right) => compareText(getSortKey(left), getSortKey(right)));
  return { fuelType, totalMiles, totalGallons, mpg, lines };
}

/** Computes a quarterly return with IFTA's rounding: whole miles and gallons, and the MPG to two decimals before it divides. */
export function computeIftaReturn(activities: IftaActivity[], rates: IftaRate[]): IftaReturn {
  const schedules = [...groupBy(activities, ({ fuelType }) => fuelType)]
    .map(([fuelType, fuelActivities]) => computeSchedule(fuelType, fuelActivities, rates))
    .filter(({ totalMiles, totalGallons }) => totalMiles > 0 || totalGallons > 0)
    .sort((left, right) => right.totalMiles - left.totalMiles);

  const jurisdictions = schedules.flatMap(({ lines }) => lines);
  const taxes = jurisdictions.map(({ taxDue }) => taxDue);
  return {
    mpg: schedules[0]?.mpg ?? null,
    totalMiles: sumBy(schedules, ({ totalMiles }) => totalMiles),
    totalGallons: sumBy(schedules, ({ totalGallons }) => totalGallons),
    totalTax: taxes.every((tax) => tax !== null) ? sumDollars(taxes) : null,
    fuelTypes: schedules.map(({ lines: _lines, ...totals }) => totals),
    jurisdictions,
  };
}
