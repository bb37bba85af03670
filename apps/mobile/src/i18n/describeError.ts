import type { TFunction } from 'i18next';

import { type AppErrorCode, getErrorCode } from '../appError';

export function describeErrorCode(t: TFunction, code: AppErrorCode): string {
  return t(`errors.${code}`, { defaultValue: t('errors.unknown') });
}

export function describeError(t: TFunction, error: unknown): string {
  return describeErrorCode(t, getErrorCode(error));
}
