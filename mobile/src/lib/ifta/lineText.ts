import {
  joinDetails,
  JURISDICTION_NAMES,
  startsMidQuarter,
  sumBy,
  type IftaLine,
  type IftaRate,
  type IftaReport,
  type IftaReturn,
  type LabeledValue,
  type TextContext,
} from '@dutyline/core';
import type { TFunction } from 'i18next';

export function describeLineName(t: TFunction, { code, fuelType }: Pick<IftaLine, 'code' | 'fuelType'>): string {
  return joinDetails(JURISDICTION_NAMES[code], fuelType !== 'diesel' && t(`fuel.types.${fuelType}`));
}

export function describeRate(rate: IftaRate, { t, formatter }: TextContext): string {
  return joinDetails(
    t('ifta.ratePerGallon', { rate: formatter.formatDollars(rate.ratePerGallon, 4) }),
    startsMidQuarter(rate) && t('ifta.rateFrom', { date: formatter.formatDate(rate.effectiveFrom) }),
  );
}

export function describeLineNotes(
  { isMember, rate, miles, taxableMiles, surchargeDue }: IftaLine,
  { t, formatter }: TextContext,
): string {
  if (!isMember) return t('ifta.nonMember');
  if (!rate) return t('ifta.rateMissing');
  return joinDetails(
    describeRate(rate, { t, formatter }),
    rate.isEstimated && t('ifta.estimated'),
    rate.isProvisional && t('ifta.provisional'),
    surchargeDue ? t('ifta.includesSurcharge', { amount: formatter.formatDollars(surchargeDue) }) : null,
    taxableMiles < miles && t('ifta.exemptMiles', { miles: formatter.formatMiles(miles - taxableMiles) }),
  );
}

export function listLineQuantityValues(
  { miles, taxableGallons, purchasedGallons, netGallons }: IftaLine,
  { t, formatter }: TextContext,
): LabeledValue[] {
  return [
    [t('planner.miles'), formatter.formatNumber(miles)],
    [t('ifta.taxableGallons'), taxableGallons === null ? '—' : formatter.formatNumber(taxableGallons)],
    [t('ifta.purchasedGallons'), formatter.formatNumber(purchasedGallons)],
    [t('ifta.netGallons'), netGallons === null ? '—' : formatter.formatSigned(netGallons)],
  ];
}

export function describeFuelTotals(
  { fuelType, totalMiles, totalGallons, mpg }: IftaReturn['fuelTypes'][number],
  { t, formatter }: TextContext,
): string {
  const mpgText = mpg !== null && formatter.formatMpg(mpg);
  return joinDetails(
    t(`fuel.types.${fuelType}`),
    formatter.formatMiles(totalMiles),
    formatter.formatGallons(totalGallons),
    mpgText,
  );
}

/** Lists what makes the total uncertain. */
export function listReportWarnings(
  { fuelTypes, jurisdictions, estimate, estimatedMiles }: IftaReport,
  { t, formatter }: TextContext,
): string[] {
  const warnings: string[] = [];
  if (fuelTypes.some(({ mpg }) => mpg === null)) warnings.push(t('ifta.noMpg'));
  if (estimate) warnings.push(t('ifta.estimateText'));
  if (jurisdictions.some(({ rate }) => rate?.isProvisional)) warnings.push(t('ifta.provisionalText'));
  const gpsMiles = sumBy(estimatedMiles, ({ miles }) => miles);
  if (gpsMiles > 0) warnings.push(joinDetails(t('ifta.problems.estimatedMiles'), formatter.formatMiles(gpsMiles)));
  return warnings;
}
