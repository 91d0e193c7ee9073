import { FUEL_TYPES, type FuelType, type ProductUse } from '@dutyline/core';
import { normalizeName } from '../../infrastructure/table-files/cellValues';

/** Fuel that does not drive the truck, or on which no road tax was paid. */
const UNTAXED_PATTERN =
  /\b(def|defd|urea|adblue|exhaust|reefer|refer|rfr|ulsr|trailer|apu|dyed?|red|off ?(road|highway|hwy)|non ?(road|highway|tax\w*)|untaxed|exempt|heating|kerosene|additives?|treatment|anti ?gel|conditioner)\b/;
const OTHER_PURCHASE_PATTERN =
  /\b(scales?|scle|weigh|cash|cadv|advance|oil|lube|coolant|antifreeze|fluid|wash|shower|parking|tolls?|tires?|repairs?|parts|fees?|tax|stax|merch\w*|food|meals?|grocer\w*|hotel|discount|rebate)\b/;
const FUEL_WORD_PATTERNS: [FuelType, RegExp][] = [
  ['lng', /^lng$/],
  ['cng', /^cng$/],
  ['propane', /^(propane|lpg|lp)$/],
  ['diesel', /^((bio)?diesel|ulsd|dsl|trds)[12]?$|^b\d\d?$/],
  ['gasoline', /^(gas|gasoline|gasohol|petrol|unl|unld|unleaded|e10)$/],
];
/** Words that describe a fuel without changing what it is. */
const NEUTRAL_WORD_PATTERN =
  /^(fuel|purchase|sale|truck|tractor|motor|special|ultra|low|sulfur|sulphur|uls|clear|on|road|highway|hwy|premium|prem|regular|reg|mid|plus|super|grade|winter|blend|bio|renewable|no|number|0*[12]|8[5-9]|9[0-4])$/;

function listWords(text: string): string[] {
  return (
    text
      .normalize('NFD')
      .toLowerCase()
      .replace(/\p{M}/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Returns what `text` names, or undefined if any of its words leaves a doubt. */
export function classifyProduct(text: string): ProductUse | undefined {
  const words = listWords(text);
  const phrase = words.join(' ');
  if (UNTAXED_PATTERN.test(phrase)) return 'notFuel';

  const specificWords = words.filter((word) => !NEUTRAL_WORD_PATTERN.test(word) && !classifyStatus(word));
  if (specificWords.length === 0) return 'truckFuel';
  for (const [fuelType, pattern] of FUEL_WORD_PATTERNS) {
    const fuelWords = specificWords.filter((word) => pattern.test(word));
    if (fuelWords.length > 0) return fuelWords.length === specificWords.length ? fuelType : undefined;
  }
  return OTHER_PURCHASE_PATTERN.test(phrase) ? 'notFuel' : undefined;
}

/** Combines a row's product cells, such as a code and its description. */
export function classifyProductCells(cells: string[]): ProductUse | undefined {
  const uses = cells.map(classifyProduct);
  const fuelTypes = FUEL_TYPES.filter((fuelType) => uses.includes(fuelType));
  if (uses.includes('notFuel')) {
    const isUntaxed = UNTAXED_PATTERN.test(listWords(cells.join(' ')).join(' '));
    return isUntaxed || fuelTypes.length === 0 ? 'notFuel' : undefined;
  }
  if (fuelTypes.length > 0) return fuelTypes.length === 1 ? fuelTypes[0] : undefined;
  return uses.includes(undefined) ? undefined : 'truckFuel';
}

/** A cancelled row is itself void. A refund voids another row. */
export function classifyStatus(text: string): 'valid' | 'cancelled' | 'refund' | undefined {
  if (/\b(void(ed)?|cancell?ed|declined|denied|rejected|failed|refunded|reversed)\b/i.test(text)) return 'cancelled';
  if (/\b(refund|reversal)\b/i.test(text)) return 'refund';
  return /^(posted|approved|completed?|settled|cleared|pending|paid|ok)$/i.test(text) ? 'valid' : undefined;
}

/** IFTA counts LNG and CNG in diesel and gasoline gallon equivalents. */
export function parseQuantityUnit(text: string): 'gallons' | 'litres' | undefined {
  const name = normalizeName(text);
  if (/^((us)?(g|ga|gals?|gallons?)|dge|gge)$/.test(name)) return 'gallons';
  return /^(l|lt|ltrs?|lit(re|er)s?)$/.test(name) ? 'litres' : undefined;
}
