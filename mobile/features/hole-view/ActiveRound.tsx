import { useDeferredValue, useMemo, useState } from 'react';

import { Button, goBack, IconButton, Row } from '@/components/ui';
import { useCoursePackage } from '@/features/downloads';
import { useCoursePins } from '@/features/pins';
import { getScore, type Round } from '@/features/rounds';
import { ScoreEntrySheet } from '@/features/scoring';
import { useDistanceFormat } from '@/features/settings';
import { ShotControls } from '@/features/shots';
import { joinDetails, useTranslation } from '@/lib/i18n';

import { findTeeLength } from './find-tee-length';
import { GreenButton, HoleStepper } from './HoleButtons';
import { HoleFallback } from './HoleFallback';
import { HoleScreen } from './HoleScreen';
import { NumbersButton, openScorecard, RoundSummary } from './RoundControls';
import { RoundHoleView } from './RoundHoleView';
import { RoundPicker } from './RoundPicker';
import { useOpenRoundRecord } from './RoundRestoration';
import { useKeepAwake } from './use-keep-awake';
import { useRoundHoles } from './use-round-holes';

/** The score sheet shows a change first. The screen beneath it follows at a lower priority. */
export function ActiveRound({ round }: { round: Round }) {
  const deferredRound = useDeferredValue(round);
  // The current hole is not deferred, and can be on a nine that `deferredRound` does not have yet.
  const shownRound = deferredRound.playOrder === round.playOrder ? deferredRound : round;
  // Not `memo`: React 19.2 never updates a `useEffectEvent` callback in a `memo` component.
  return useMemo(() => <RoundView round={shownRound} />, [shownRound]);
}

function RoundView({ round }: { round: Round }) {
  const { t } = useTranslation('holeView');
  const { formatDistance } = useDistanceFormat();
  const { coursePackage, error, refetch } = useCoursePackage(round.courseId);
  const coursePins = useCoursePins(round.courseId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // The sheet keeps its own hole, so that an automatic advance does not change it during entry.
  const [scoredHole, setScoredHole] = useState<number | null>(null);
  const { hole, holeMap, hasPrevious, hasNext, stepHole } = useRoundHoles({
    round,
    coursePackage,
    coursePins,
    onEnterScore: setScoredHole,
  });
  useKeepAwake();
  useOpenRoundRecord(round.id);

  const teeLength = findTeeLength(coursePackage, hole, round.tee);
  const length = teeLength && formatDistance(teeLength.lengthM);
  const { strokes } = getScore(round, round.playerId, hole.number);
  // Shown while the course loads too, so that the other buttons do not move when it has.
  const hasMapButtons = !!holeMap || !coursePackage;

  const footer = (
    <>
      <Row gap="sm" align="stretch">
        {hasMapButtons && (
          <GreenButton
            stacked
            courseId={round.courseId}
            holeMap={holeMap}
            roundHole={hole.number}
          />
        )}
        <ShotControls round={round} hole={hole.number} geometry={holeMap?.geometry ?? null} />
        {hasMapButtons && <NumbersButton hasMap={!!holeMap} />}
      </Row>
      <HoleStepper
        hasPrevious={hasPrevious}
        hasNext={hasNext}
        onStep={stepHole}
        lastHoleAction={
          <IconButton icon="flag" color="accent" label={t('finish')} onPress={openScorecard} />
        }
      >
        <Button
          fill
          limitsFontScale
          label={strokes === null ? t('enterScore') : t('editScore', { strokes })}
          onPress={() => setScoredHole(hole.number)}
        />
      </HoleStepper>
    </>
  );

  return (
    <HoleScreen
      holeNumber={hole.number}
      par={hole.par}
      subtitle={joinDetails(hole.layoutName, teeLength?.tee, length) || round.courseName}
      onOpenPicker={() => setIsPickerVisible(true)}
      leading={<IconButton icon="chevron-down" label={t('minimise')} onPress={goBack} />}
      trailing={<RoundSummary round={round} />}
      footer={footer}
    >
      {coursePackage ? (
        <RoundHoleView
          round={round}
          hole={hole}
          course={coursePackage.course}
          holeMap={holeMap}
          coursePins={coursePins}
          onSwipe={stepHole}
        />
      ) : (
        <HoleFallback error={error} onRetry={() => void refetch()} />
      )}
      <RoundPicker
        round={round}
        holeNumber={hole.number}
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
      {scoredHole !== null && (
        <ScoreEntrySheet
          hole={scoredHole}
          onClose={() => setScoredHole(null)}
          onNextHole={scoredHole === hole.number ? () => stepHole(1) : undefined}
        />
      )}
    </HoleScreen>
  );
}
