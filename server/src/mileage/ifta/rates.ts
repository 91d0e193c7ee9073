// The figures are those published by IFTA, Inc. (https://www.iftach.org), in US dollars per gallon.
import {
  compareText,
  FUEL_TYPES,
  getQuarterRange,
  type IftaRate,
  type iftaRoutes,
  type RouteBody,
} from '@dutyline/core';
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

export function listOwnRates(database: Database, companyId: string, quarter: string): Promise<IftaRate[]> {
  const { firstDate, lastDate } = getQuarterRange(quarter);
  return database
    .selectFrom('iftaRates')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('effectiveFrom', '>=', firstDate)
    .where('effectiveFrom', '<=', lastDate)
    .orderBy('jurisdiction')
    .orderBy('effectiveFrom')
    .execute();
}

/** Of the rates with one jurisdiction, fuel type and date, keeps the last. */
export function mergeRates(...rateLists: IftaRate[][]): IftaRate[] {
  const rateByKey = new Map(
    rateLists.flat().map((rate) => [`${rate.jurisdiction} ${rate.fuelType} ${rate.effectiveFrom}`, rate]),
  );
  return [...rateByKey.values()];
}

/** Lists the latest rates before `quarter`, dated at its first day. A quarter before all published ones gets the first. */
export async function listEstimatedRates(database: Database, companyId: string, quarter: string): Promise<IftaRate[]> {
  const { firstDate } = getQuarterRange(quarter);
  const publishedQuarters = Object.keys(PUBLISHED_RATES).sort();
  const usedQuarters = publishedQuarters.filter((published, index) => index === 0 || published < quarter);
  const ownRates = await database
    .selectFrom('iftaRates')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('effectiveFrom', '<', firstDate)
    .execute();

  const oldestFirst = [...usedQuarters.flatMap(listPublishedRates), ...ownRates].sort((left, right) =>
    compareText(left.effectiveFrom, right.effectiveFrom),
  );
  return mergeRates(
    oldestFirst.map((rate) => ({ ...rate, effectiveFrom: firstDate, isProvisional: false, isEstimated: true })),
  );
}

export async function deleteRate(
  database: Database,
  companyId: string,
  { jurisdiction, fuelType, effectiveFrom }: Pick<IftaRate, 'jurisdiction' | 'fuelType' | 'effectiveFrom'>,
): Promise<void> {
  await database
    .deleteFrom('iftaRates')
    .where((where) => where.and({ companyId, jurisdiction, fuelType, effectiveFrom }))
    .execute();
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

export function saveRate(
  database: Database,
  companyId: string,
  { previousEffectiveFrom, ...rate }: RouteBody<typeof iftaRoutes.saveRate>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if (previousEffectiveFrom)
      await deleteRate(transaction, companyId, { ...rate, effectiveFrom: previousEffectiveFrom });
    await saveRates(transaction, companyId, [rate]);
  });
}
