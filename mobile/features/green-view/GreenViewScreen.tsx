import { useLocalSearchParams } from 'expo-router';

import { ErrorState, Header, Screen, ScreenScroll, Skeleton, SkeletonGroup } from '@/components/ui';
import { useCoursePackage } from '@/features/downloads';
import { findHoleMap } from '@/features/hole-map';
import { useIsCompetitionCourse } from '@/features/rounds';
import { getErrorMessage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { GreenView } from './GreenView';
import { UnmappedGreen } from './UnmappedGreen';

type GreenParams = {
  id: string;
  layoutId: string;
  holeNumber: string;
  /** The hole's number on the round's card, 1 to 18. */
  roundHole?: string;
};

export function GreenViewScreen() {
  const { t } = useTranslation('green');
  const params = useLocalSearchParams<GreenParams>();
  const { coursePackage, error, refetch } = useCoursePackage(params.id);
  const isCompetition = useIsCompetitionCourse(params.id);

  const title = t('title', { number: params.roundHole ?? params.holeNumber });
  if (!coursePackage) {
    return (
      <Screen header={<Header title={title} />}>
        <ScreenScroll>
          {error ? (
            <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
          ) : (
            <SkeletonGroup>
              <Skeleton height={sizes.touchTarget} />
              <Skeleton height={sizes.greenCanvas} />
              <Skeleton height={sizes.emblem} />
            </SkeletonGroup>
          )}
        </ScreenScroll>
      </Screen>
    );
  }

  const holeMap = findHoleMap(coursePackage, {
    layoutId: params.layoutId,
    layoutHoleNumber: Number(params.holeNumber),
  });
  if (!holeMap) return <UnmappedGreen title={title} />;
  return (
    <GreenView
      title={title}
      course={coursePackage.course}
      holeMap={holeMap}
      isCompetition={isCompetition}
    />
  );
}
