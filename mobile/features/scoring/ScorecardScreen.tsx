import { useState } from 'react';

import {
  Button,
  Column,
  Header,
  ListRow,
  Screen,
  ScreenScroll,
  SectionTitle,
  SegmentedControl,
} from '@/components/ui';
import { InviteToRoundButton } from '@/features/invitations';
import {
  ActiveRoundBoundary,
  canFinishRound,
  closeRoundScreens,
  MAX_PLAYERS,
  openEndedRound,
  SyncStatus,
  useCurrentHole,
  useRound,
  type Round,
} from '@/features/rounds';
import { updateSettings, useSettings } from '@/features/settings';
import { joinDetails, useTranslation } from '@/lib/i18n';

import { PlayersSection } from './PlayersSection';
import { DeleteRoundDialog, FinishRoundDialog, LeaveRoundDialog } from './RoundDialogs';
import { ScorecardGrid } from './ScorecardGrid';
import { SecondNineRow } from './SecondNineRow';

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

  const subtitle = joinDetails(
    round.courseName,
    round.tee,
    round.isCompetition && t('scorecard.competition'),
  );
  const inviteButton = round.players.length < MAX_PLAYERS && <InviteToRoundButton round={round} />;
  return (
    <Screen
      header={<Header title={t('scorecard.title')} subtitle={subtitle} actions={inviteButton} />}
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
      {dialog === 'end' && (
        <EndRoundDialog {...dialogProps} onDone={() => openEndedRound(round.id)} />
      )}
      {dialog === 'discard' && <DeleteRoundDialog {...dialogProps} onDone={closeRoundScreens} />}
    </Screen>
  );
}

export function ScorecardScreen() {
  const { t } = useTranslation('scoring');
  return (
    <ActiveRoundBoundary title={t('scorecard.title')}>
      {(round) => <ActiveScorecard round={round} />}
    </ActiveRoundBoundary>
  );
}
