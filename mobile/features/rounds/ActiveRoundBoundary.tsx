import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EmptyState, Header, Screen, ScreenScroll } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useActiveRound, useAreRoundsLoaded, useRoundsState } from './hooks';
import { openEndedRound } from './round-navigation';
import type { Round } from './store/types';

function NoActiveRound({ previousRoundId }: { previousRoundId: string | null }) {
  const { t } = useTranslation('rounds');
  const endedRound = useRoundsState(({ roundsById }) => roundsById[previousRoundId ?? '']);
  if (endedRound) {
    return (
      <EmptyState
        icon="flag-outline"
        title={t('ended.title')}
        message={t('ended.message')}
        action={{ label: t('ended.action'), onPress: () => openEndedRound(endedRound.id) }}
      />
    );
  }
  return (
    <EmptyState
      icon="golf-outline"
      title={t('noRound.title')}
      message={t('noRound.message')}
      action={{ label: t('noRound.action'), onPress: () => router.dismissTo('/courses') }}
    />
  );
}

interface ActiveRoundBoundaryProps {
  /** The title of the screen that is shown without an active round. */
  title?: string;
  children: (round: Round) => ReactNode;
}

/** Renders a screen of the active round. The round can end meanwhile, as when its owner finishes. */
export function ActiveRoundBoundary({ title, children }: ActiveRoundBoundaryProps) {
  const round = useActiveRound();
  const isLoaded = useAreRoundsLoaded();
  const [shownRoundId, setShownRoundId] = useState(round?.id ?? null);
  if (round && round.id !== shownRoundId) setShownRoundId(round.id);

  if (round) return children(round);
  return (
    <Screen header={isLoaded && <Header title={title} />}>
      <ScreenScroll>{isLoaded && <NoActiveRound previousRoundId={shownRoundId} />}</ScreenScroll>
    </Screen>
  );
}
