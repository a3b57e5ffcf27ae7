import { useMemo } from 'react';

import { convertMetres } from '@/lib/golf/units';
import { MISSING_VALUE, useFormat, useTranslation } from '@/lib/i18n';

import { useSettings } from './store';

const TRAVEL_UNITS = {
  metres: { name: 'kilometres', lengthM: 1000 },
  yards: { name: 'miles', lengthM: 1609.344 },
} as const;

/** From here on, one decimal would round to 10.0. */
const MAX_FRACTIONAL_DISTANCE = 9.95;

/** Returns formatters that take metres and show the unit chosen in settings. */
export function useDistanceFormat() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const unit = useSettings((settings) => settings.unit);

  return useMemo(() => {
    const unitLabel = t(`units.${unit}`);
    return {
      unit,
      unitLabel,
      /** "3,105 m" */
      formatDistance: (distanceM: number | null) =>
        distanceM === null
          ? MISSING_VALUE
          : `${formatNumber(convertMetres(distanceM, unit))} ${unitLabel}`,
      /** "8.4 km" or "52 mi" */
      formatTravelDistance: (distanceM: number) => {
        const { name, lengthM } = TRAVEL_UNITS[unit];
        const distance = distanceM / lengthM;
        return `${formatNumber(distance, distance < MAX_FRACTIONAL_DISTANCE ? 1 : 0)} ${t(`units.${name}`)}`;
      },
    };
  }, [formatNumber, t, unit]);
}
