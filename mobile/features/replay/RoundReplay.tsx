import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Chip,
  ChipGroup,
  Column,
  Icon,
  SectionTitle,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/ui';
import { useCoursePackage } from '@/features/downloads';
import type { Round, RoundHole } from '@/features/rounds';
import { listHoleShots, openShotEditor, useRoundPins } from '@/features/shots';
import { useTranslation } from '@/lib/i18n';
import { mapSizes, spacing } from '@/lib/theme';

import { HoleReplay } from './HoleReplay';

function NoShotsCard({ roundId, hole }: { roundId: string; hole: RoundHole }) {
  const { t } = useTranslation('replay');
  const canAdd = hole.layoutId !== null;
  return (
    <Card style={styles.emptyCard}>
      <Icon name="analytics-outline" size="iconHero" color="accent" />
      <Text variant="subheading" align="center">
        {t('empty.title', { hole: hole.number })}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t(canAdd ? 'empty.message' : 'empty.unmappedMessage')}
      </Text>
      {canAdd && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('empty.action')}
          style={styles.emptyAction}
          onPress={() => openShotEditor(roundId, hole.number)}
        />
      )}
    </Card>
  );
}

interface Selection {
  holeNumber: number;
  /** What plays: nothing, this hole, or every hole with shots from this one on. */
  scope: 'none' | 'hole' | 'round';
  /** Increases with each selection, so that choosing the same hole again restarts it. */
  revision: number;
}

/** The signed-in golfer's shots, hole by hole. */
export function RoundReplay({ round }: { round: Round }) {
  const { t } = useTranslation(['replay', 'shots']);
  const { coursePackage, isLoading } = useCoursePackage(round.courseId);
  const pins = useRoundPins(round);
  const trackedHoles = round.playOrder.filter((number) =>
    round.shots.some((shot) => shot.hole === number),
  );
  const firstHole = trackedHoles[0] ?? round.startHole;
  const [selection, setSelection] = useState<Selection | null>(null);
  const { holeNumber, scope, revision } = selection ?? {
    holeNumber: firstHole,
    scope: 'none',
    revision: 0,
  };
  const hole = round.holes.find(({ number }) => number === holeNumber);
  const shotCount = listHoleShots(round, holeNumber).length;
  const hasShots = shotCount > 0;

  function selectHole(number: number, newScope: Selection['scope']): void {
    setSelection({ holeNumber: number, scope: newScope, revision: revision + 1 });
  }

  function continueRound(): void {
    const nextHole = trackedHoles[trackedHoles.indexOf(holeNumber) + 1];
    if (scope === 'round' && nextHole) selectHole(nextHole, 'round');
  }

  function renderHole() {
    if (!hole) return null;
    if (!hasShots) return <NoShotsCard roundId={round.id} hole={hole} />;
    if (isLoading) {
      return (
        <SkeletonGroup>
          <Skeleton height={mapSizes.sideViewHeight} />
        </SkeletonGroup>
      );
    }
    return (
      <HoleReplay
        key={`${holeNumber}:${revision}:${shotCount}`}
        round={round}
        hole={hole}
        coursePackage={coursePackage}
        pins={pins}
        autoPlay={scope !== 'none'}
        onEnd={continueRound}
        onPlayRound={trackedHoles.length > 1 ? () => selectHole(firstHole, 'round') : undefined}
      />
    );
  }

  function editShots(): void {
    selectHole(holeNumber, 'none');
    openShotEditor(round.id, holeNumber);
  }

  return (
    <Column>
      <SectionTitle
        title={t('title', { hole: holeNumber })}
        action={hasShots ? { label: t('edit'), onPress: editShots } : undefined}
      />
      <Column gap="sm">
        {renderHole()}
        <ChipGroup label={t('holes')} selectedIndex={round.playOrder.indexOf(holeNumber)}>
          {round.playOrder.map((number) => (
            <Chip
              key={number}
              label={String(number)}
              accessibilityLabel={t('playHole', { hole: number })}
              icon={trackedHoles.includes(number) ? 'play' : undefined}
              selected={number === holeNumber}
              onPress={() => selectHole(number, trackedHoles.includes(number) ? 'hole' : 'none')}
            />
          ))}
        </ChipGroup>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  emptyCard: {
    minHeight: mapSizes.sideViewHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  emptyAction: { marginTop: spacing.sm },
});
