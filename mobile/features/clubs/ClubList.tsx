import { useState } from 'react';

import { Button, EmptyState, Sheet, Text } from '@/components/ui';
import type { Schemas } from '@/lib/api';
import { CLUB_IDS, sortLongestFirst, type ClubId } from '@/lib/golf/clubs';
import { useTranslation } from '@/lib/i18n';

import { ClubCard } from './ClubCard';
import { ClubGrid } from './ClubGrid';
import { ClubSheet, StandardSetSheet } from './ClubSheets';

export function ClubList({ bag: { clubs, minShotCount } }: { bag: Schemas['Bag'] }) {
  const { t } = useTranslation('clubs');
  const [openSheet, setOpenSheet] = useState<'add' | 'standardSet' | ClubId | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const findClub = (id: ClubId) => clubs.find((club) => club.id === id);
  const missingIds = CLUB_IDS.filter((id) => !findClub(id));
  const editedId = CLUB_IDS.find((id) => id === openSheet);
  const longestDistanceM = Math.max(...clubs.map(({ distanceM }) => distanceM));

  return (
    <>
      {clubs.length === 0 ? (
        <EmptyState
          icon="golf-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => setOpenSheet('standardSet') }}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('explanation', { minShotCount })}
        </Text>
      )}
      {sortLongestFirst(clubs).map((club) => (
        <ClubCard
          key={club.id}
          club={club}
          minShotCount={minShotCount}
          longestDistanceM={longestDistanceM}
          onPress={() => setOpenSheet(club.id)}
        />
      ))}
      {missingIds.length > 0 && (
        <Button
          variant="secondary"
          icon="add"
          label={t('add')}
          onPress={() => setOpenSheet('add')}
        />
      )}
      <Sheet visible={openSheet === 'add'} title={t('add')} onClose={closeSheet}>
        <ClubGrid label={t('picker.all')} clubIds={missingIds} onChange={setOpenSheet} />
      </Sheet>
      {openSheet === 'standardSet' && <StandardSetSheet onClose={closeSheet} />}
      {editedId && <ClubSheet id={editedId} club={findClub(editedId)} onClose={closeSheet} />}
    </>
  );
}
