import { router } from 'expo-router';
import { memo, useDeferredValue, useState } from 'react';

import { Button } from '@/components/ui';
import { useActiveRound, type Round } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';

import { ScoreSheet } from './ScoreSheet';

interface ScoreEntrySheetProps {
  /** The number on the scorecard. */
  hole: number;
  onClose: () => void;
  /** Called after `onClose`. Without it the main button only closes the sheet. */
  onNextHole?: () => void;
}

/** Score entry for the active round. It always opens on the user's own card. */
export function ScoreEntrySheet(props: ScoreEntrySheetProps) {
  const round = useDeferredValue(useActiveRound());
  return round && <MemoizedEntrySheet round={round} {...props} />;
}

const MemoizedEntrySheet = memo(EntrySheet);

function EntrySheet({ round, hole, onClose, onNextHole }: ScoreEntrySheetProps & { round: Round }) {
  const { t } = useTranslation(['scoring', 'common']);
  const [playerId, setPlayerId] = useState<string | null>(null);
  const isLastHole = hole === round.playOrder.at(-1);

  function closeAndContinue(): void {
    onClose();
    if (isLastHole) router.push('/round/scorecard');
    else onNextHole?.();
  }

  const footer =
    isLastHole || onNextHole ? (
      <Button
        label={t(isLastHole ? 'entry.openScorecard' : 'entry.nextHole')}
        trailingIcon="chevron-forward"
        onPress={closeAndContinue}
      />
    ) : (
      <Button label={t('common:done')} onPress={onClose} />
    );
  return (
    <ScoreSheet
      round={round}
      selection={{ playerId: playerId ?? round.playerId, hole }}
      onSelectPlayer={setPlayerId}
      onClose={onClose}
      footer={footer}
    />
  );
}
