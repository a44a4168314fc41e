import type { TFunction } from 'i18next';

import { errors } from './en';
import { ApiError, NetworkError } from '../api/errors';
import { StorageError } from '../lib/storedValues';

function isKeyOf<Messages extends object>(
  messages: Messages,
  code: string,
): code is Extract<keyof Messages, string> {
  return Object.hasOwn(messages, code);
}

export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t('errors.offline');
  if (error instanceof StorageError) return t('errors.storage');
  return error instanceof ApiError ? describeErrorCode(t, error.code) : t('errors.unknown');
}

export function describeErrorCode(t: TFunction, code: string): string {
  return isKeyOf(errors.codes, code) ? t(`errors.codes.${code}`) : t('errors.unknown');
}

export function describeFieldError(t: TFunction, code: string): string {
  return isKeyOf(errors.fields, code) ? t(`errors.fields.${code}`) : t('errors.fields.invalid');
}
