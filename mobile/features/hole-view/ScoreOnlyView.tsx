import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Column, Row, StatTile, Text } from '@/components/ui';
import type { SwipeStep } from '@/features/hole-map';
import { LocationPrompt } from '@/features/location';
import {
  getScore,
  setPar,
  summarizePlayer,
  SyncStatus,
  useRoundAction,
  type Round,
  type RoundHole,
} from '@/features/rounds';
import { NineGrid, ParField } from '@/features/scoring';
import type { Schemas } from '@/lib/api';
import { formatToPar, getNineIndex } from '@/lib/golf/scoring';
import { MISSING_VALUE, useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import { SwipeArea } from './SwipeArea';
import { useIsCompact } from './use-is-compact';
import { useHeroNumeralStyle } from './use-numeral-sizes';
import { WeatherChip } from './WeatherChip';

interface HoleProps {
  round: Round;
  hole: RoundHole;
}

interface ScoreOnlyProps extends HoleProps {
  onSwipe: (step: SwipeStep) => void;
}

function HoleNumber({ number }: { number: number }) {
  const { t } = useTranslation('holeView');
  return (
    <Column aria-hidden align="center" justify="center" style={styles.hero}>
      <Text variant="label" color="accent">
        {t('unmapped.hole')}
      </Text>
      <Text variant="display" allowFontScaling={false} style={useHeroNumeralStyle()}>
        {number}
      </Text>
    </Column>
  );
}

function ScoreTiles({ round, hole }: HoleProps) {
  const { t } = useTranslation('holeView');
  const { strokes } = getScore(round, round.playerId, hole.number);
  const summary = summarizePlayer(round, round.playerId);
  const hasScores = summary.scoredHoleCount > 0;
  return (
    <Row gap="sm" align="stretch">
      <StatTile label={t('unmapped.thisHole')} value={strokes ?? MISSING_VALUE} />
      <StatTile label={t('unmapped.total')} value={hasScores ? summary.strokes : MISSING_VALUE} />
      <StatTile
        label={t('unmapped.toPar')}
        value={hasScores ? formatToPar(summary.toPar) : MISSING_VALUE}
      />
    </Row>
  );
}

function CurrentNine({ round, hole }: HoleProps) {
  return (
    <Card style={styles.nine}>
      <NineGrid round={round} nineIndex={getNineIndex(hole.number)} currentHole={hole.number} />
    </Card>
  );
}

function ParChoice({ round, hole }: HoleProps) {
  const save = useRoundAction();
  return (
    <>
      {save.errorMessage ? <Banner tone="danger" message={save.errorMessage} /> : null}
      <ParField
        par={hole.par}
        onChange={(par) => save.run(() => setPar(round.id, hole.number, par))}
      />
    </>
  );
}

/** A hole without a map: the score, the weather and the par, which the owner can correct. */
export function UnmappedHoleView(props: ScoreOnlyProps & { course: Schemas['CourseDetail'] }) {
  const { round, hole, course, onSwipe } = props;
  const isCompact = useIsCompact();
  const { t } = useTranslation('holeView');
  return (
    <SwipeArea onSwipe={onSwipe}>
      <Row gap="sm" justify="space-between">
        <Text variant="caption" color="textSecondary" style={styles.notice}>
          {t('unmapped.title')}
        </Text>
        <WeatherChip course={course} lineBearingDeg={null} />
      </Row>
      {!isCompact && <HoleNumber number={hole.number} />}
      <ScoreTiles round={round} hole={hole} />
      {round.isOwner && <ParChoice round={round} hole={hole} />}
      <CurrentNine round={round} hole={hole} />
      <SyncStatus />
    </SwipeArea>
  );
}

/** A mapped hole without location access. The score and the yardage book still work. */
export function NoLocationView({ round, hole, onSwipe }: ScoreOnlyProps) {
  const { t } = useTranslation('holeView');
  const params = {
    id: round.courseId,
    layoutId: hole.layoutId,
    holeNumber: hole.layoutHoleNumber,
    tee: round.tee,
  };
  return (
    <SwipeArea onSwipe={onSwipe}>
      <LocationPrompt purpose="distances" />
      <Button
        variant="neutral"
        icon="map-outline"
        label={t('yardage.open')}
        onPress={() => router.push({ pathname: '/course/[id]/yardage', params })}
      />
      <ScoreTiles round={round} hole={hole} />
      <CurrentNine round={round} hole={hole} />
      <SyncStatus />
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  notice: { flexShrink: 1 },
  nine: { padding: spacing.sm },
});
