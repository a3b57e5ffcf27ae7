import { Banner, Dialog } from '@/components/ui';
import {
  deleteRound,
  finishRound,
  getCard,
  leaveRound,
  listScoredPlayers,
  summarizePlayer,
  usePlayerName,
  useRoundAction,
  type Round,
} from '@/features/rounds';
import { formatHoleRanges, formatToPar } from '@/lib/golf/scoring';
import { useTranslation } from '@/lib/i18n';

interface RoundDialogProps {
  round: Round;
  /** Called once the change is stored on the phone. */
  onDone: () => void;
  onCancel: () => void;
}

function useDialogProps(props: RoundDialogProps, action: (roundId: string) => Promise<void>) {
  const { run, isPending, errorMessage } = useRoundAction(props.onDone);
  return {
    visible: true,
    loading: isPending,
    error: errorMessage,
    onConfirm: () => run(() => action(props.round.id)),
    onCancel: props.onCancel,
  };
}

export function FinishRoundDialog(props: RoundDialogProps) {
  const { round } = props;
  const { t } = useTranslation('scoring');
  const getPlayerName = usePlayerName();
  const { strokes, toPar } = summarizePlayer(round, round.playerId);
  const unscoredLines = listScoredPlayers(round).flatMap((player) => {
    const unscored = getCard(round, player.id).filter((hole) => hole.strokes === null);
    const holes = formatHoleRanges(unscored.map((hole) => hole.number));
    return holes ? t('finish.unscored', { name: getPlayerName(round, player), holes }) : [];
  });
  return (
    <Dialog
      {...useDialogProps(props, finishRound)}
      title={t('finish.title')}
      message={
        strokes > 0
          ? t('finish.message', { strokes, toPar: formatToPar(toPar) })
          : t('finish.noScoreMessage')
      }
      confirmLabel={t('finish.confirm')}
      cancelLabel={round.state === 'active' ? t('finish.cancel') : undefined}
    >
      {unscoredLines.length > 0 && (
        <Banner
          tone="warning"
          title={t('finish.unscoredTitle')}
          message={unscoredLines.join('\n')}
        />
      )}
    </Dialog>
  );
}

export function LeaveRoundDialog(props: RoundDialogProps) {
  const { t } = useTranslation('scoring');
  return (
    <Dialog
      {...useDialogProps(props, leaveRound)}
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
    />
  );
}

/** Names the partners who also lose the round. An active round is "discarded". */
export function DeleteRoundDialog(props: RoundDialogProps) {
  const { round } = props;
  const { t } = useTranslation('scoring');
  const getPlayerName = usePlayerName();
  const verb = round.state === 'active' ? 'discard' : 'delete';
  const names = round.players
    .filter((player) => !player.isGuest && player.id !== round.playerId)
    .map((player) => getPlayerName(round, player))
    .join(', ');
  return (
    <Dialog
      {...useDialogProps(props, deleteRound)}
      destructive
      title={t(`remove.${verb}Title`)}
      message={t('remove.message')}
      confirmLabel={t(`remove.${verb}`)}
    >
      {names ? <Banner tone="warning" message={t('remove.partners', { names })} /> : null}
    </Dialog>
  );
}
