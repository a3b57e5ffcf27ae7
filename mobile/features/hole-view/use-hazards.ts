import { useDistanceFormat } from '@/features/settings';
import { measureHazards, type HazardReading } from '@/lib/golf/hazards';
import type { Position } from '@/lib/golf/types';
import { convertMetres } from '@/lib/golf/units';
import { useTranslation } from '@/lib/i18n';

import { useHole } from './hole-context';

export interface FormattedHazard extends HazardReading {
  /** The reach, then the carry if it is known. */
  figures: string[];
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
      figures: (carry === null ? [reach] : [reach, carry]).map(String),
      description:
        carry === null
          ? t('hazards.reach', values)
          : t('hazards.reachAndCarry', { ...values, carry }),
    };
  });
}
