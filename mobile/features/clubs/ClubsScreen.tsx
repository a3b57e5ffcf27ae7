import {
  CachedNotice,
  EmptyState,
  Header,
  QueryView,
  Screen,
  ScreenScroll,
  SkeletonList,
} from '@/components/ui';
import { useActiveRound } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { ClubList } from './ClubList';
import { useBag } from './queries';

export function ClubsScreen() {
  const { t } = useTranslation('clubs');
  const query = useBag();
  const isCompetition = useActiveRound()?.isCompetition;
  return (
    <Screen header={<Header title={t('title')} />}>
      <ScreenScroll onRefresh={query.refetch}>
        {isCompetition ? (
          <EmptyState
            icon="trophy-outline"
            title={t('competition.title')}
            message={t('competition.message')}
          />
        ) : (
          <QueryView query={query} skeleton={<SkeletonList count={6} height={sizes.emblem} />}>
            {(bag) => (
              <>
                {query.isError && <CachedNotice updatedAt={query.dataUpdatedAt} />}
                <ClubList bag={bag} />
              </>
            )}
          </QueryView>
        )}
      </ScreenScroll>
    </Screen>
  );
}
