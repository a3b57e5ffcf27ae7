import { useState, type ReactNode } from 'react';

import { Button, EmptyState, goBack, Screen, ScreenScroll, Text } from '@/components/ui';
import type { Round } from '@/features/rounds';
import { useSettings } from '@/features/settings';
import { ApiError, getErrorMessage, hasErrorCode, useIsOnline } from '@/lib/api';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE } from '@/lib/theme';

import { ExportProgress } from './ExportProgress';
import { ShareVideoButton } from './ShareVideoButton';
import { useVideoExport } from './use-video-export';
import { VideoFrame } from './VideoFrame';
import { VideoPreview } from './VideoPreview';

interface VideoExportViewProps {
  round: Round;
  hole: number | null;
  header: ReactNode;
}

export function VideoExportView({ round, hole, header }: VideoExportViewProps) {
  const { t } = useTranslation(['video', 'common']);
  const locale = useLanguage();
  const unit = useSettings((settings) => settings.unit);
  // Fixed for the visit, so that a change of settings does not start a second export.
  const [options] = useState({ hole, unit, locale });
  const [attempt, setAttempt] = useState(0);
  const video = useVideoExport(round, options, attempt);

  if (video.step === 'failed') {
    return (
      <Screen header={header}>
        <ScreenScroll>
          <ExportFailure error={video.error} onRetry={() => setAttempt(attempt + 1)} />
        </ScreenScroll>
      </Screen>
    );
  }
  if (video.step === 'ready') {
    return (
      <Screen header={header} footer={<ShareVideoButton uri={video.uri} />}>
        <VideoFrame>
          <VideoPreview uri={video.uri} />
        </VideoFrame>
      </Screen>
    );
  }
  const cancelExport = () => {
    video.cancel();
    goBack();
  };
  const footer = (
    <>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('leaveHint')}
      </Text>
      <Button variant="neutral" label={t('common:cancel')} onPress={cancelExport} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <VideoFrame>
        <ExportProgress courseId={round.courseId} step={video.step} progress={video.progress} />
      </VideoFrame>
    </Screen>
  );
}

/** `error` is null when the server could not render the video. */
function ExportFailure({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation(['video', 'common']);
  const isOnline = useIsOnline();
  const action = { label: t('common:retry'), onPress: onRetry };
  if (hasErrorCode(error, 'no_tracked_shots')) {
    return (
      <EmptyState
        icon="golf-outline"
        title={t('noShotsTitle')}
        message={t('noShots')}
        action={{ label: t('common:removed.action'), onPress: goBack }}
      />
    );
  }
  if (error && !isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offlineTitle')}
        message={t('offline')}
        action={action}
      />
    );
  }
  const message =
    error instanceof ApiError
      ? getErrorMessage(error)
      : t(error ? 'downloadFailed' : 'renderFailed');
  return (
    <EmptyState
      icon="videocam-off-outline"
      title={t('failedTitle')}
      message={message}
      action={action}
    />
  );
}
