import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ErrorState, Header, Screen } from '@/components/ui';
import { useRound } from '@/features/rounds';
import { getErrorMessage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { EditorSkeleton, HoleEditor } from './HoleEditor';

export function ShotEditorScreen() {
  const { t } = useTranslation('shots');
  const params = useLocalSearchParams<{ id: string; hole?: string }>();
  const { round, error, refetch } = useRound(params.id);
  const [holeNumber, setHoleNumber] = useState(Number(params.hole));
  const hole = round?.holes.find(({ number }) => number === holeNumber) ?? round?.holes[0];
  if (round && hole)
    return <HoleEditor key={hole.number} round={round} hole={hole} onChangeHole={setHoleNumber} />;
  return (
    <Screen header={<Header title={t('title')} />}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
      ) : (
        <EditorSkeleton />
      )}
    </Screen>
  );
}
