import { ERROR_CODES, RefusalError, type ErrorCode } from '@dutyline/core';
import type { TFunction } from 'i18next';
import { ApiError, ConnectionError } from '../api/errors';

function isErrorCode(code: string): code is ErrorCode {
  return (ERROR_CODES as readonly string[]).includes(code);
}

/** Returns `fallbackText` for a code that is newer than this app. */
export function translateErrorCode(t: TFunction, code: string, fallbackText: string): string {
  return isErrorCode(code) ? t(`errors.${code}`) : fallbackText;
}

export function getRefusalCode(error: unknown): string | undefined {
  return error instanceof ApiError || error instanceof RefusalError ? error.code : undefined;
}

export function translateError(t: TFunction, error: unknown): string {
  if (error instanceof ConnectionError) return t('common.connectionError');
  return translateErrorCode(t, getRefusalCode(error) ?? '', t('common.unexpectedError'));
}
