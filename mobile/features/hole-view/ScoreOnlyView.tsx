import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, ChoiceButton, Column, Row, showToast, StatTile, Text } from '@/components/ui';
import type { SwipeStep } from '@/features/hole-map';
import { LocationPrompt } from '@/features/location';
import {
  getScore,
  setPar,
  summarizePlayer,
  SyncStatus,
  type Round,
  type RoundHole,
} from '@/features/rounds';
import type { Schemas } from '@/lib/api';
import { formatToPar, MAX_PAR, MIN_PAR } from '@/lib/golf/scoring';
import { MISSING_VALUE, useTranslation } from '@/lib/i18n';

import { SwipeArea } from './SwipeArea';
import { useHeroNumeralStyle } from './use-numeral-sizes';
import { WeatherChip } from './WeatherChip';

const PARS = Array.from({ length: MAX_PAR - MIN_PAR + 1 }, (_, index) => MIN_PAR + index);

interface HoleProps {
  round: Round;
  hole: RoundHole;
}

interface ScoreOnlyProps extends HoleProps {
  onSwipe: (step: SwipeStep) => void;
}

function HoleScore({ round, hole }: HoleProps) {
  const { t } = useTranslation('holeView');
  const { strokes } = getScore(round, round.playerId, hole.number);
  const summary = summarizePlayer(round, round.playerId);
  const hasScores = summary.scoredHoleCount > 0;
  return (
    <>
      <Column align="center" justify="center" style={styles.hero}>
        <Text variant="label" color="accent">
          {t('unmapped.hole')}
        </Text>
        <Text variant="display" allowFontScaling={false} style={useHeroNumeralStyle()}>
          {hole.number}
        </Text>
        <SyncStatus />
      </Column>
      <Row gap="sm" align="stretch">
        <StatTile label={t('unmapped.thisHole')} value={strokes ?? MISSING_VALUE} />
        <StatTile label={t('unmapped.total')} value={hasScores ? summary.strokes : MISSING_VALUE} />
        <StatTile
          label={t('unmapped.toPar')}
          value={hasScores ? formatToPar(summary.toPar) : MISSING_VALUE}
        />
      </Row>
    </>
  );
}

function ParChoice({ round, hole }: HoleProps) {
  const { t } = useTranslation('holeView');
  const savePar = (par: number) =>
    setPar(round.id, hole.number, par).catch(() =>
      showToast({ message: t('unmapped.parNotSaved'), tone: 'danger' }),
    );
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary">
        {t('unmapped.par')}
      </Text>
      <Row role="radiogroup" aria-label={t('unmapped.par')} gap="sm">
        {PARS.map((par) => (
          <ChoiceButton
            key={par}
            label={par}
            accessibilityLabel={t('par', { par })}
            selected={par === hole.par}
            onPress={() => void savePar(par)}
          />
        ))}
      </Row>
    </Column>
  );
}

/** A hole without a map: the score, the weather and the par, which the owner can correct. */
export function UnmappedHoleView(props: ScoreOnlyProps & { course: Schemas['CourseDetail'] }) {
  const { round, hole, course, onSwipe } = props;
  const { t } = useTranslation('holeView');
  return (
    <SwipeArea onSwipe={onSwipe}>
      <Row gap="sm" justify="space-between">
        <Text variant="caption" color="textSecondary" style={styles.notice}>
          {t('unmapped.title')}
        </Text>
        <WeatherChip course={course} lineBearingDeg={null} />
      </Row>
      <HoleScore round={round} hole={hole} />
      {round.isOwner && <ParChoice round={round} hole={hole} />}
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
      <HoleScore round={round} hole={hole} />
    </SwipeArea>
  );
}

const styles = StyleSheet.create({ hero: { flexGrow: 1 }, notice: { flexShrink: 1 } });
