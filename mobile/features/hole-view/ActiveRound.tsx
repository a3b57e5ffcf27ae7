import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, goBack, IconButton, Row } from '@/components/ui';
import { useCoursePackage } from '@/features/downloads';
import {
  isLocationBlocked,
  LocationPrompt,
  selectLocationStatus,
  useLocation,
} from '@/features/location';
import { useCoursePins } from '@/features/pins';
import { getScore, type Round } from '@/features/rounds';
import { useDistanceFormat, useSettings } from '@/features/settings';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import { findTeeLength } from './hole-lookup';
import { GreenButton, HoleStepper } from './HoleButtons';
import { HoleFallback } from './HoleFallback';
import { HoleProvider } from './HoleProvider';
import { HoleScreen } from './HoleScreen';
import { MapView } from './MapView';
import { NumbersView } from './NumbersView';
import { NumbersButton, openScorecard, RoundSummary } from './RoundControls';
import { RoundPicker } from './RoundPicker';
import { ScoreOnlyDetails } from './ScoreOnlyDetails';
import { UnmappedHole } from './UnmappedHole';
import { useKeepAwake } from './use-keep-awake';
import { useRoundHoles } from './use-round-holes';

/** It also keeps GPS on between holes, when the views that show a position are replaced. */
function BlockedLocationPrompt() {
  const isBlocked = useLocation((state) => isLocationBlocked(selectLocationStatus(state)));
  if (!isBlocked) return null;
  return (
    <View style={styles.prompt}>
      <LocationPrompt purpose="distances" />
    </View>
  );
}

export function ActiveRound({ round }: { round: Round }) {
  const { t } = useTranslation('holeView');
  const { formatDistance } = useDistanceFormat();
  const HoleView = useSettings((settings) => settings.numbersOnly) ? NumbersView : MapView;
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

  const teeLength = findTeeLength(coursePackage, hole, round.tee);
  const length = teeLength && formatDistance(teeLength.lengthM);
  const { strokes } = getScore(round, round.playerId, hole.number);

  function leaveScoredHole(): void {
    setScoredHole(null);
    if (scoredHole !== hole.number) return;
    if (hasNext) stepHole(1);
    else openScorecard();
  }

  const footer = (
    <>
      {holeMap && (
        <Row gap="sm" align="stretch">
          <GreenButton courseId={round.courseId} holeMap={holeMap} roundHole={hole.number} />
          <NumbersButton />
        </Row>
      )}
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
      {!coursePackage && <HoleFallback error={error} onRetry={() => void refetch()} />}
      {coursePackage && !holeMap && (
        <UnmappedHole message={t('unmapped.round')} onSwipe={stepHole}>
          <ScoreOnlyDetails round={round} hole={hole} />
        </UnmappedHole>
      )}
      {holeMap && <BlockedLocationPrompt />}
      {coursePackage && holeMap && (
        <HoleProvider
          key={hole.number}
          course={coursePackage.course}
          holeMap={holeMap}
          coursePins={coursePins}
          teeName={round.tee}
          usesGps
          isCompetition={round.isCompetition}
        >
          <HoleView onSwipe={stepHole} />
        </HoleProvider>
      )}
      <RoundPicker
        round={round}
        holeNumber={hole.number}
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </HoleScreen>
  );
}

const styles = StyleSheet.create({ prompt: { padding: spacing.md } });
