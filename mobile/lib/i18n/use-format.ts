import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';

import type { common } from './locales/en';
import { getNumberFormatter } from './number-format';
import { getLocalTime, type Instant } from './time-zones';
import { useLanguage } from './use-language';
import { useTranslation } from './use-translation';

/** Shown in place of a value that is unknown. */
export const MISSING_VALUE = '—';

const MINUTE_MS = 60_000;

type DatePattern = keyof typeof common.datePatterns;

/** Joins the present items of a metadata line with middle dots. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns formatters in the current language. `timeZone` defaults to the device's. */
export function useFormat() {
  const { t } = useTranslation();
  const language = useLanguage();

  return useMemo(() => {
    const locale = language === 'ko' ? ko : enGB;
    return {
      formatTime: (instant: Instant, timeZone?: string) => getLocalTime(instant, timeZone).time,
      formatDate: (instant: Instant, pattern: DatePattern = 'date', timeZone?: string) =>
        format(parseISO(getLocalTime(instant, timeZone).day), t(`datePatterns.${pattern}`), {
          locale,
        }),
      formatAge: (instant: Instant, now: number = Date.now()) =>
        now - new Date(instant).getTime() < MINUTE_MS
          ? t('justNow')
          : formatDistanceStrict(instant, now, { locale, addSuffix: true }),
      formatNumber: (value: number, fractionDigits = 0) =>
        getNumberFormatter(language, fractionDigits).format(value),
    };
  }, [language, t]);
}
