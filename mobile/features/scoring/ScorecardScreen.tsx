import { router } from 'expo-router';
import { useState } from 'react';

import {
  Button,
  Column,
  EmptyState,
  Header,
  ListRow,
  Screen,
  ScreenScroll,
  SectionTitle,
  SegmentedControl,
  SkeletonList,
} from '@/components/ui';
import {
  canFinishRound,
  SyncStatus,
  useActiveRound,
  useAreRoundsLoaded,
  useCurrentHole,
  useRound,
  type Round,
} from '@/features/rounds';
import { updateSettings, useSettings } from '@/features/settings';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { PlayersSection } from './PlayersSection';
import { DeleteRoundDialog, FinishRoundDialog, LeaveRoundDialog } from './RoundDialogs';
import { ScorecardGrid } from './ScorecardGrid';
import { SecondNineRow } from './SecondNineRow';

/** Removes the round's screens from the stack, so that they stop using GPS and memory. */
function closeRoundScreens(): void {
  router.dismissTo('/');
}

function ScoreDisplayControl() {
  const { t } = useTranslation('scoring');
  return (
    <SegmentedControl
      label={t('scorecard.display')}
      options={[
        { value: 'strokes', label: t('scorecard.displayStrokes') },
        { value: 'toPar', label: t('scorecard.displayToPar') },
      ]}
      value={useSettings((settings) => settings.scoreDisplay)}
      onChange={(scoreDisplay) => updateSettings({ scoreDisplay })}
    />
  );
}

function ActiveScorecard({ round }: { round: Round }) {
  const { t } = useTranslation('scoring');
  const currentHole = useCurrentHole(round);
  const { refetch } = useRound(round.id);
  const [dialog, setDialog] = useState<'end' | 'discard' | null>(null);
  const dialogProps = { round, onCancel: () => setDialog(null) };
  const canFinish = canFinishRound(round);
  const EndRoundDialog = canFinish ? FinishRoundDialog : LeaveRoundDialog;

  function openReview(): void {
    closeRoundScreens();
    router.push(`/rounds/${round.id}`);
  }

  const subtitle = joinDetails(
    round.courseName,
    round.tee,
    round.isCompetition && t('scorecard.competition'),
  );
  return (
    <Screen
      header={<Header title={t('scorecard.title')} subtitle={subtitle} />}
      footer={
        <>
          <SyncStatus />
          <Button
            label={t(canFinish ? 'finish.action' : 'leave.action')}
            onPress={() => setDialog('end')}
          />
        </>
      }
    >
      <ScreenScroll onRefresh={refetch}>
        <ScorecardGrid round={round} currentHole={currentHole} />
        <ScoreDisplayControl />
        <PlayersSection round={round} />
        {round.isOwner && (
          <Column gap="sm">
            <SectionTitle title={t('scorecard.round')} />
            <SecondNineRow round={round} />
            <ListRow
              destructive
              icon="trash-outline"
              title={t('remove.discard')}
              onPress={() => setDialog('discard')}
            />
          </Column>
        )}
      </ScreenScroll>
      {dialog === 'end' && <EndRoundDialog {...dialogProps} onDone={openReview} />}
      {dialog === 'discard' && <DeleteRoundDialog {...dialogProps} onDone={closeRoundScreens} />}
    </Screen>
  );
}

export function ScorecardScreen() {
  const { t } = useTranslation('scoring');
  const round = useActiveRound();
  const isLoaded = useAreRoundsLoaded();
  if (round) return <ActiveScorecard round={round} />;
  return (
    <Screen header={<Header title={t('scorecard.title')} />}>
      <ScreenScroll>
        {isLoaded ? (
          <EmptyState
            icon="golf-outline"
            title={t('scorecard.emptyTitle')}
            message={t('scorecard.emptyMessage')}
            action={{
              label: t('scorecard.findCourse'),
              onPress: () => router.dismissTo('/courses'),
            }}
          />
        ) : (
          <SkeletonList count={2} height={sizes.textArea} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
