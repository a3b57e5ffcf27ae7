import { isThisYear } from 'date-fns/isThisYear';
import { useLocalSearchParams } from 'expo-router';

import {
  Column,
  EmptyState,
  ErrorState,
  goBack,
  Header,
  Screen,
  ScreenScroll,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { useRound, useRoundDetails, useRoundsState } from '@/features/rounds';
import { ExportVideoButton, listVideoHoles } from '@/features/video';
import { getErrorMessage, hasErrorCode } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { RoundReview } from './RoundReview';
import { ShareScoreButton } from './ShareScoreButton';

function RoundReviewSkeleton() {
  return (
    <SkeletonGroup>
      <Column align="center">
        <Skeleton height={sizes.emblem} width={sizes.textArea} />
      </Column>
      <Skeleton height={sizes.emblem} />
      <Skeleton height={2 * sizes.textArea} />
      <Skeleton height={sizes.textArea} />
    </SkeletonGroup>
  );
}

export function RoundReviewScreen() {
  const { t } = useTranslation(['roundReview', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { round, error, refetch } = useRound(id);
  const isDeleted = useRoundsState((state) => state.deletedRoundIds.includes(id));
  const getDetails = useRoundDetails();

  function renderContent() {
    if (round) return <RoundReview key={round.id} round={round} />;
    if (isDeleted || hasErrorCode(error, 'round_not_found')) {
      return (
        <EmptyState
          icon="golf-outline"
          title={t(isDeleted ? 'deleted.title' : 'notFound.title')}
          message={t(isDeleted ? 'deleted.message' : 'notFound.message')}
          action={{ label: t('common:removed.action'), onPress: goBack }}
        />
      );
    }
    if (!error) return <RoundReviewSkeleton />;
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  }

  const header = round ? (
    <Header
      title={round.courseName}
      subtitle={getDetails(round, isThisYear(round.startedAt) ? 'date' : 'fullDate')}
      actions={<ShareScoreButton round={round} />}
    />
  ) : (
    <Header title={t('title')} />
  );
  const videoHoles = round ? listVideoHoles(round) : [];
  const footer = videoHoles.length > 0 && <ExportVideoButton roundId={id} holes={videoHoles} />;
  return (
    <Screen header={header} footer={footer}>
      <ScreenScroll onRefresh={refetch}>{renderContent()}</ScreenScroll>
    </Screen>
  );
}
