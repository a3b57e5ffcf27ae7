import { useEffect, useMemo, useRef, type ReactNode } from 'react';

import { showToast } from '@/components/ui';
import { useTerrainGrid } from '@/features/downloads';
import { useHoleTarget, type CoursePins } from '@/features/pins';
import { createElevationLookup } from '@/lib/golf/elevation';
import { selectTee } from '@/lib/golf/origin';
import type { Pin } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';

import { HoleContext, type Hole } from './hole-context';

interface HoleProviderProps extends Pick<
  Hole,
  'course' | 'holeMap' | 'coursePins' | 'usesGps' | 'isCompetition'
> {
  teeName: string | null;
  children: ReactNode;
}

/** Announces a change of pin, but not the first load of the pins. */
function usePinNotice(pin: Pin | null, { updatedAtMs }: CoursePins): void {
  const { t } = useTranslation('holeView');
  const pinId = updatedAtMs === null ? undefined : (pin?.id ?? null);
  const previousPinId = useRef(pinId);
  useEffect(() => {
    if (pinId && previousPinId.current !== undefined && previousPinId.current !== pinId) {
      showToast({ message: t('pinMoved'), tone: 'success' });
    }
    previousPinId.current = pinId;
  }, [pinId, t]);
}

/** Give it a `key` per hole, so that the camera and the measurement are reset. */
export function HoleProvider(props: HoleProviderProps) {
  const { course, holeMap, coursePins, teeName, usesGps, isCompetition, children } = props;
  const holeTarget = useHoleTarget(coursePins, holeMap);
  const terrainGrid = useTerrainGrid(holeMap.assets.terrainGridUrl);
  usePinNotice(holeTarget.pin, coursePins);

  const hole = useMemo((): Hole => {
    const { geometry } = holeMap;
    const getElevation = isCompetition
      ? null
      : createElevationLookup(geometry.tees, holeTarget.green, terrainGrid);
    const tee = selectTee(geometry, teeName);
    return {
      ...holeTarget,
      course,
      holeMap,
      coursePins,
      tee,
      usesGps,
      isCompetition,
      getElevation,
    };
  }, [course, coursePins, holeMap, holeTarget, isCompetition, teeName, terrainGrid, usesGps]);

  return <HoleContext value={hole}>{children}</HoleContext>;
}
