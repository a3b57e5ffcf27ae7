import { Button, IconButton, Row } from '@/components/ui';
import type { CoursePackage } from '@/features/downloads';
import { findHoleMap, SideViewMap } from '@/features/hole-map';
import type { Round, RoundHole } from '@/features/rounds';
import { findShotTarget, listHoleShots } from '@/features/shots';
import type { Pin, Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';

import { ReplayCaption } from './ReplayCaption';
import { ReplayMarks } from './ReplayMarks';
import { Scrubber } from './Scrubber';
import { buildTimeline, findShortGameIndex, type Flight } from './timeline';
import { usePlayback } from './use-playback';

/** Returns the positions of the short shots that end the hole, while one of them is playing. */
function listShortGamePositions(flights: Flight[], step: number): Position[] | null {
  const firstIndex = findShortGameIndex(flights);
  if (step < firstIndex || step > flights.length || firstIndex === flights.length) return null;
  return flights.slice(firstIndex).flatMap(({ start, end }) => [start, end]);
}

interface HoleReplayProps {
  round: Round;
  hole: RoundHole;
  /** Absent if the course is not stored and cannot be loaded. */
  coursePackage: CoursePackage | undefined;
  pins: Pin[];
  autoPlay: boolean;
  onEnd: () => void;
  /** Absent when only one hole has shots. */
  onPlayRound?: () => void;
}

export function HoleReplay({
  round,
  hole,
  coursePackage,
  pins,
  autoPlay,
  onEnd,
  onPlayRound,
}: HoleReplayProps) {
  const { t } = useTranslation('replay');
  const shots = listHoleShots(round, hole.number);
  const holeMap = findHoleMap(coursePackage, hole);
  const target = holeMap && findShotTarget(holeMap, shots.at(-1), pins);
  const timeline = buildTimeline(shots, target?.position, holeMap?.geometry.greens ?? []);
  const playback = usePlayback(timeline, autoPlay, onEnd);
  const { flights } = timeline;
  const { step, isPlaying, timeMs } = playback;
  const route = target ? [...shots, target.position] : shots;

  return (
    <>
      <SideViewMap
        holeMap={holeMap}
        attribution={coursePackage?.course.attribution}
        route={route}
        framedPositions={listShortGamePositions(flights, step) ?? route}
        caption={<ReplayCaption round={round} hole={hole} showsScore={step > flights.length} />}
      >
        <ReplayMarks shots={shots} flights={flights} target={target} timeMs={timeMs} step={step} />
      </SideViewMap>
      <Row gap="sm">
        <IconButton
          variant="round"
          color="accent"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'pause' : 'play')}
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <Scrubber timeline={timeline} playback={playback} />
        {onPlayRound && (
          <Button
            compact
            limitsFontScale
            variant="neutral"
            label={t('playRound')}
            onPress={onPlayRound}
          />
        )}
      </Row>
    </>
  );
}
