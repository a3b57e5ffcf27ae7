import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui';
import type { Round } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';

import { ScoreSheet } from './ScoreSheet';

interface ScoreEntrySheetProps {
  round: Round;
  /** The number on the scorecard. */
  hole: number;
  isVisible: boolean;
  onClose: () => void;
  /** Called after `onClose`. Without it the main button only closes the sheet. */
  onNextHole?: () => void;
}

/** Score entry during play. It always opens on the user's own card. */
export function ScoreEntrySheet({ isVisible, ...props }: ScoreEntrySheetProps) {
  return isVisible ? <OpenScoreEntrySheet {...props} /> : null;
}

function OpenScoreEntrySheet(props: Omit<ScoreEntrySheetProps, 'isVisible'>) {
  const { round, hole, onClose, onNextHole } = props;
  const { t } = useTranslation(['scoring', 'common']);
  const [playerId, setPlayerId] = useState(round.playerId);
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
      selection={{ playerId, hole }}
      onSelectPlayer={setPlayerId}
      onClose={onClose}
      footer={footer}
    />
  );
}
