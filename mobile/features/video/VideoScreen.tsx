import { useLocalSearchParams } from 'expo-router';

import { ErrorState, Header, Screen, ScreenScroll } from '@/components/ui';
import { useRound } from '@/features/rounds';
import { getErrorMessage } from '@/lib/api';
import { joinDetails, useTranslation } from '@/lib/i18n';

import { VideoExportView } from './VideoExportView';
import { VideoFrame } from './VideoFrame';

export function VideoScreen() {
  const { t } = useTranslation('video');
  const parameters = useLocalSearchParams<{ id: string; hole?: string }>();
  const { round, error, refetch } = useRound(parameters.id);
  const hole = Number(parameters.hole) || null;
  const scope = hole ? t('hole', { hole }) : null;
  const header = <Header title={t('title')} subtitle={joinDetails(round?.courseName, scope)} />;
  if (round) return <VideoExportView round={round} hole={hole} header={header} />;
  return (
    <Screen header={header}>
      {error ? (
        <ScreenScroll>
          <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
        </ScreenScroll>
      ) : (
        <VideoFrame />
      )}
    </Screen>
  );
}
