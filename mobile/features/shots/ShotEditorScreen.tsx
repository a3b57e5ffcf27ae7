import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Header, Screen } from '@/components/ui';
import { useRound } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';

import { EditorFallback } from './EditorFallback';
import { HoleEditor } from './HoleEditor';

export function ShotEditorScreen() {
  const { t } = useTranslation('shots');
  const params = useLocalSearchParams<{ id: string; hole?: string }>();
  const { round, error, refetch } = useRound(params.id);
  const [holeNumber, setHoleNumber] = useState(Number(params.hole));
  const hole = round?.holes.find(({ number }) => number === holeNumber) ?? round?.holes[0];
  if (round && hole) {
    return <HoleEditor key={hole.number} round={round} hole={hole} onChangeHole={setHoleNumber} />;
  }
  return (
    <Screen header={<Header title={t('title')} />}>
      <EditorFallback error={error} onRetry={() => void refetch()} />
    </Screen>
  );
}
