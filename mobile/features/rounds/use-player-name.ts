import { useTranslation } from '@/lib/i18n';

import type { Player, Round } from './store/types';

/** Returns a function that gives "You" for the user, and otherwise the player's name. */
export function usePlayerName(): (round: Round, player: Player) => string {
  const { t } = useTranslation('rounds');
  return (round, { id, name }) => (id === round.playerId ? t('you') : (name ?? t('partner')));
}
