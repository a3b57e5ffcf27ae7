import { joinDetails, useTranslation } from '@/lib/i18n';

import { DOMESTIC_COUNTRY, isMarket } from './countries';
import type { CourseSummary } from './queries';

/** Returns the line under a course's name, such as "Chiba, Japan · 18 holes". */
export function useCourseSubtitle({ country, region, holeCount }: CourseSummary): string {
  const { t } = useTranslation('courses');
  const countryName = isMarket(country) ? t(`countries.${country}`) : country;
  const showsCountry = !region || (country !== DOMESTIC_COUNTRY && region !== countryName);
  const location = [region, showsCountry && countryName].filter(Boolean).join(', ');
  return joinDetails(location, holeCount !== null && t('holeCount', { count: holeCount }));
}
