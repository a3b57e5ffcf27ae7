import { useDistanceFormat } from '@/features/settings';
import { measureHazards, type HazardReading } from '@/lib/golf/hazards';
import type { Position } from '@/lib/golf/types';
import { convertMetres } from '@/lib/golf/units';
import { joinDetails, useTranslation } from '@/lib/i18n';

import { useHole } from './hole-context';

export interface FormattedHazard extends HazardReading {
  /** Reach and carry: "73 · 95". */
  text: string;
  description: string;
}

/** Returns the hazards ahead of `origin`, nearest first. */
export function useHazards(origin: Position | null): FormattedHazard[] {
  const { t } = useTranslation('holeView');
  const { unit, unitLabel } = useDistanceFormat();
  const { holeMap, target } = useHole();
  if (!origin) return [];

  return measureHazards(origin, target, holeMap.geometry).map((hazard) => {
    const reach = convertMetres(hazard.reachM, unit);
    const carry = hazard.carryM === null ? null : convertMetres(hazard.carryM, unit);
    const values = { name: t(`hazards.${hazard.type}`), reach, unit: unitLabel };
    return {
      ...hazard,
      text: joinDetails(String(reach), carry !== null && String(carry)),
      description:
        carry === null
          ? t('hazards.reach', values)
          : t('hazards.reachAndCarry', { ...values, carry }),
    };
  });
}
