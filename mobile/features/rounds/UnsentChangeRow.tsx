import type { TFunction } from 'i18next';

import { Card, Column, Icon, IconButton, Row, Text } from '@/components/ui';
import { ApiError, getErrorMessage } from '@/lib/api';
import { joinDetails, useFormat, useTranslation } from '@/lib/i18n';
import type { QueueEntry } from '@/lib/sync';

import { useRoundsState } from './hooks';
import type { RoundWrite } from './store/writes';
import { usePlayerName } from './use-player-name';

function describeWrite(t: TFunction<'rounds'>, write: RoundWrite): string {
  switch (write.kind) {
    case 'score': {
      const { hole, strokes } = write.score;
      return strokes === null
        ? t('changes.noStrokes', { hole })
        : t('changes.score', { hole, count: strokes });
    }
    case 'shot':
      return t(write.shot.isDeleted ? 'changes.shotDeleted' : 'changes.shot', {
        hole: write.shot.hole,
      });
    case 'par':
      return t('changes.par', { hole: write.hole, par: write.par });
    case 'guest':
      return t('changes.guest', { name: write.name });
    default:
      return t(`changes.${write.kind}`);
  }
}

function describeRefusal(t: TFunction<'rounds'>, write: RoundWrite, refusalCode: string): string {
  if (write.kind === 'guest' && refusalCode === 'round_full') return t('unsent.guestRefused');
  return getErrorMessage(new ApiError('response', refusalCode, null, refusalCode));
}

/** A refused guest is not among the round's players, so only the queue has their name. */
function findQueuedGuestName(entries: QueueEntry<RoundWrite>[], playerId: string | null) {
  return entries
    .flatMap(({ write }) =>
      write.kind === 'guest' && write.guestId === playerId ? write.name : [],
    )
    .at(-1);
}

interface UnsentChangeRowProps {
  entry: QueueEntry<RoundWrite>;
  onDiscard: () => void;
}

export function UnsentChangeRow({ entry, onDiscard }: UnsentChangeRowProps) {
  const { write, editedAt, refusalCode } = entry;
  const { t } = useTranslation('rounds');
  const { formatTime } = useFormat();
  const getPlayerName = usePlayerName();
  const round = useRoundsState((state) => state.roundsById[write.roundId]);

  const title = describeWrite(t, write);
  const playerId = write.kind === 'score' ? write.score.playerId : null;
  const player = round?.players.find(({ id }) => id === playerId);
  const guestName = useRoundsState((state) => findQueuedGuestName(state.entries, playerId));
  const playerName = round && player ? getPlayerName(round, player) : guestName;
  return (
    <Card>
      <Row gap="md">
        <Icon
          name={refusalCode ? 'alert-circle' : 'time-outline'}
          color={refusalCode ? 'danger' : 'textSecondary'}
        />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(playerName, round?.courseName, formatTime(editedAt))}
          </Text>
          {refusalCode ? (
            <Text variant="caption" color="danger">
              {describeRefusal(t, write, refusalCode)}
            </Text>
          ) : null}
        </Column>
        {refusalCode ? (
          <IconButton
            icon="trash-outline"
            label={t('unsent.discardLabel', { change: title })}
            onPress={onDiscard}
          />
        ) : null}
      </Row>
    </Card>
  );
}
