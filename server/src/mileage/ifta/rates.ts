// The figures are those published by IFTA, Inc. (https://www.iftach.org), in US dollars per gallon.
import { FUEL_TYPES, getQuarterRange, type IftaRate } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import publishedRates from './publishedRates.json';

/** Each list holds one jurisdiction's figures in the order of FUEL_TYPES. */
type RateTable = Partial<Record<string, number[]>>;
const PUBLISHED_RATES: Partial<Record<string, { isProvisional: boolean; rates: RateTable; surcharges: RateTable }>> =
  publishedRates;

export function listPublishedRates(quarter: string): IftaRate[] {
  const { isProvisional = false, rates = {}, surcharges = {} } = PUBLISHED_RATES[quarter] ?? {};
  const effectiveFrom = getQuarterRange(quarter).firstDate;
  return Object.keys(rates).flatMap((jurisdiction) =>
    FUEL_TYPES.flatMap((fuelType, index) => {
      const ratePerGallon = rates[jurisdiction]?.[index];
      return ratePerGallon === undefined
        ? []
        : {
            jurisdiction,
            fuelType,
            effectiveFrom,
            ratePerGallon,
            surchargePerGallon: surcharges[jurisdiction]?.[index] ?? 0,
            isProvisional,
          };
    }),
  );
}

/** Lists the quarter's published rates, each replaced by the company's own if it has one. */
export async function listRates(database: Database, companyId: string, quarter: string): Promise<IftaRate[]> {
  const { firstDate, lastDate } = getQuarterRange(quarter);
  const ownRates = await database
    .selectFrom('iftaRates')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('effectiveFrom', '>=', firstDate)
    .where('effectiveFrom', '<=', lastDate)
    .execute();
  return [
    ...new Map(
      [...listPublishedRates(quarter), ...ownRates].map((rate) => [
        `${rate.jurisdiction} ${rate.fuelType} ${rate.effectiveFrom}`,
        rate,
      ]),
    ).values(),
  ];
}

export async function saveRates(database: Database, companyId: string, rates: IftaRate[]): Promise<void> {
  await database
    .insertInto('iftaRates')
    .values(rates.map((rate) => ({ ...rate, companyId })))
    .onConflict((conflict) =>
      conflict.constraint('ifta_rates_pkey').doUpdateSet(({ ref }) => ({
        ratePerGallon: ref('excluded.ratePerGallon'),
        surchargePerGallon: ref('excluded.surchargePerGallon'),
        isProvisional: ref('excluded.isProvisional'),
      })),
    )
    .execute();
}
