import { ERROR_CODES, RefusalError } from '@dutyline/core';
import type { TFunction } from 'i18next';
import { ApiError, CLIENT_FAILURE_CODES, describeFailure } from '../api/errors';

const TRANSLATED_CODES = [...ERROR_CODES, ...CLIENT_FAILURE_CODES];

/** Returns `fallbackText` for a code that is newer than this app. */
export function translateErrorCode(t: TFunction, code: string, fallbackText: string): string {
  const translatedCode = TRANSLATED_CODES.find((candidate) => candidate === code);
  return translatedCode ? t(`errors.${translatedCode}`) : fallbackText;
}

export function getRefusalCode(error: unknown): string | undefined {
  return error instanceof ApiError || error instanceof RefusalError ? error.code : undefined;
}

export function translateError(t: TFunction, error: unknown): string {
  return translateErrorCode(t, describeFailure(error).code, t('errors.app_error'));
}
