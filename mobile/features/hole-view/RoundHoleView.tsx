import type { SwipeStep } from '@/features/hole-map';
import { selectIsLocationBlocked, useLocation } from '@/features/location';
import type { CoursePins } from '@/features/pins';
import type { Round, RoundHole } from '@/features/rounds';
import { useSettings } from '@/features/settings';
import { listHoleShots } from '@/features/shots';
import type { Schemas } from '@/lib/api';

import { HoleProvider } from './HoleProvider';
import { MapView } from './MapView';
import { NumbersView } from './NumbersView';
import { NoLocationView, UnmappedHoleView } from './ScoreOnlyView';

interface RoundHoleViewProps {
  round: Round;
  hole: RoundHole;
  course: Schemas['CourseDetail'];
  holeMap: Schemas['HoleMap'] | undefined;
  coursePins: CoursePins;
  onSwipe: (step: SwipeStep) => void;
}

/** Selects the view between the round's header and footer. */
export function RoundHoleView({ course, holeMap, coursePins, ...props }: RoundHoleViewProps) {
  const { round, hole, onSwipe } = props;
  const numbersOnly = useSettings((settings) => settings.numbersOnly);
  // This also keeps GPS on between holes, while the views that show a position are replaced.
  const isBlocked = useLocation(selectIsLocationBlocked, !!holeMap);

  if (!holeMap) return <UnmappedHoleView course={course} {...props} />;
  if (isBlocked) return <NoLocationView {...props} />;
  return (
    <HoleProvider
      // A change of the second nine replaces the layout under the same hole number.
      key={`${hole.layoutId}:${hole.number}`}
      course={course}
      holeMap={holeMap}
      coursePins={coursePins}
      teeName={round.tee}
      usesGps
      isCompetition={round.isCompetition}
    >
      {numbersOnly ? (
        <NumbersView onSwipe={onSwipe} />
      ) : (
        <MapView shots={listHoleShots(round, hole.number)} onSwipe={onSwipe} />
      )}
    </HoleProvider>
  );
}
