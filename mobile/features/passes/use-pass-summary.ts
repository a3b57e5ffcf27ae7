import { millisecondsInDay, millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { useTranslation } from '@/lib/i18n';
import { useNow } from '@/lib/use-now';

import { findValidPass, type PassStatus } from './coverage';

/** One line for the state of the user's passes, such as "364 days left". */
export function usePassSummary(status: PassStatus | null): string | undefined {
  const { t } = useTranslation('passes');
  const nowMs = useNow();
  if (!status) return undefined;
  const pass = findValidPass(status, nowMs);
  if (!pass) {
    const count = status.unusedDayPassCount;
    return count > 0 ? t('unusedCount', { count }) : t('noPass');
  }
  // `nowMs` can predate a pass that was activated a moment ago.
  const remainingMs = Date.parse(pass.expiresAt) - Math.max(nowMs, Date.parse(pass.activatedAt));
  if (remainingMs > millisecondsInDay) {
    return t('daysLeft', { count: Math.ceil(remainingMs / millisecondsInDay) });
  }
  const minuteCount = Math.ceil(remainingMs / millisecondsInMinute);
  const hours = Math.floor(minuteCount / minutesInHour);
  return t('timeLeft', { hours, minutes: minuteCount % minutesInHour });
}
