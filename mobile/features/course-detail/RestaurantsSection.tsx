import { useState } from 'react';

import {
  Column,
  IconButton,
  ListRow,
  Note,
  openExternalUrl,
  QueryView,
  SectionTitle,
  Sheet,
  SkeletonList,
} from '@/components/ui';
import { useDistanceFormat } from '@/features/settings';
import type { Schemas } from '@/lib/api';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { createPhoneUrl } from '@/lib/links';
import { sizes } from '@/lib/theme';

import { useRestaurants } from './queries';

const PREVIEW_COUNT = 3;

export function RestaurantsSection({ courseId }: { courseId: string }) {
  const { t } = useTranslation(['courseDetail', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useRestaurants(courseId);
  const hasMore = (query.data?.length ?? 0) > PREVIEW_COUNT;
  const seeAllAction = { label: t('common:seeAll'), onPress: () => setIsSheetOpen(true) };
  return (
    <Column>
      <SectionTitle title={t('restaurants.title')} action={hasMore ? seeAllAction : undefined} />
      <QueryView compact query={query} skeleton={<SkeletonList count={2} height={sizes.emblem} />}>
        {(restaurants) =>
          restaurants.length === 0 ? (
            <Note message={t('restaurants.empty')} />
          ) : (
            <RestaurantList restaurants={restaurants.slice(0, PREVIEW_COUNT)} />
          )
        }
      </QueryView>
      <Sheet
        visible={isSheetOpen}
        title={t('restaurants.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <RestaurantList restaurants={query.data ?? []} />
      </Sheet>
    </Column>
  );
}

function RestaurantList({ restaurants }: { restaurants: Schemas['NearbyRestaurant'][] }) {
  const { t } = useTranslation('courseDetail');
  const { formatTravelDistance } = useDistanceFormat();
  return (
    <Column gap="sm">
      {restaurants.map(({ id, name, category, distanceM, phone }) => (
        <ListRow
          key={id}
          icon="restaurant-outline"
          title={name}
          subtitle={joinDetails(category, formatTravelDistance(distanceM))}
          trailing={
            phone ? (
              <IconButton
                icon="call"
                variant="round"
                color="accent"
                label={t('restaurants.call', { name })}
                onPress={() => openExternalUrl(createPhoneUrl(phone))}
              />
            ) : null
          }
        />
      ))}
    </Column>
  );
}
