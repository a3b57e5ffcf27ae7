import { onlineManager } from '@tanstack/react-query';

import { i18n } from '@/lib/i18n';
import { errors } from '@/lib/i18n/locales/en';

import { ApiError } from './errors';

type MessageKey = keyof typeof errors;

function getMessageKey(error: unknown): MessageKey {
  if (!(error instanceof ApiError)) return 'unknown';
  if (error.kind !== 'response') return onlineManager.isOnline() ? error.kind : 'offline';
  if (error.code !== null && error.code in errors) return error.code as MessageKey;
  return error.isRetryable ? 'unavailable' : 'unknown';
}

/** The user text for any thrown value. The `errors` namespace holds one entry per server code. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(getMessageKey(error), { ns: 'errors' });
}
