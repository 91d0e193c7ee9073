import { getQuarter, getQuarterRange, JURISDICTION_NAMES, type IftaLine, type IftaReturn } from '@dutyline/core';
import type { TFunction } from 'i18next';
import { joinDetails } from '../../utils/formatters';
import type { DocumentContext, Fact } from '../pdf/html';

type TextContext = Pick<DocumentContext, 't' | 'formatter'>;

export function describeLineName(t: TFunction, { code, fuelType }: Pick<IftaLine, 'code' | 'fuelType'>): string {
  return joinDetails(JURISDICTION_NAMES[code], fuelType !== 'diesel' && t(`fuel.types.${fuelType}`));
}

export function describeLineNotes(
  { isMember, rate, miles, taxableMiles, surchargeDue }: IftaLine,
  { t, formatter }: TextContext,
): string {
  if (!isMember) return t('ifta.nonMember');
  if (!rate) return t('ifta.rateMissing');
  const startsMidQuarter = rate.effectiveFrom !== getQuarterRange(getQuarter(rate.effectiveFrom)).firstDate;
  return joinDetails(
    t('ifta.ratePerGallon', { rate: formatter.formatDollars(rate.ratePerGallon, 4) }),
    startsMidQuarter && t('ifta.rateFrom', { date: formatter.formatDate(rate.effectiveFrom) }),
    rate.isProvisional && t('ifta.provisional'),
    surchargeDue ? t('ifta.includesSurcharge', { amount: formatter.formatDollars(surchargeDue) }) : null,
    taxableMiles < miles && t('ifta.exemptMiles', { miles: formatter.formatMiles(miles - taxableMiles) }),
  );
}

export function listLineQuantityFacts(
  { miles, taxableGallons, purchasedGallons, netGallons }: IftaLine,
  { t, formatter }: TextContext,
): Fact[] {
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
  const mpgText =
    mpg !== null &&
    t('ifta.mpg', { value: formatter.formatNumber(mpg, { minimumFractionDigits: 1, maximumFractionDigits: 2 }) });
  return joinDetails(
    t(`fuel.types.${fuelType}`),
    formatter.formatMiles(totalMiles),
    formatter.formatGallons(totalGallons),
    mpgText,
  );
}
