import { router } from 'expo-router';

import { EmptyState, Header, Screen } from '@/components/ui';
import { useActiveRound, useAreRoundsLoaded } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';

import { ActiveRound } from './ActiveRound';

export function RoundScreen() {
  const { t } = useTranslation('holeView');
  const round = useActiveRound();
  const isLoaded = useAreRoundsLoaded();
  if (round) return <ActiveRound key={round.id} round={round} />;
  return (
    <Screen header={isLoaded && <Header />}>
      {isLoaded && (
        <EmptyState
          icon="golf-outline"
          title={t('noRound.title')}
          message={t('noRound.message')}
          action={{ label: t('noRound.action'), onPress: () => router.dismissTo('/courses') }}
        />
      )}
    </Screen>
  );
}
