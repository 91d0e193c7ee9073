import type { TFunction } from 'i18next';
import { MALFUNCTION_CODES } from '../eld-fields';

/** Another client of the API can report a code that this app does not know. */
export function describeMalfunction(t: TFunction, faultCode: string): string {
  const code = MALFUNCTION_CODES.find((candidate) => candidate === faultCode);
  return code ? t(`faults.${code}.title`) : `${t('eld.malfunction')} (${faultCode})`;
}
