import { Button, Column, Sheet, Text } from '@/components/ui';
import { SHOT_CLUB_IDS } from '@/lib/golf/clubs';
import { useTranslation } from '@/lib/i18n';

import { ClubGrid } from './ClubGrid';
import { useBag } from './queries';

interface ClubPickerProps {
  title: string;
  value: string | null;
  onChange: (club: string | null) => void;
  onClose: () => void;
}

/** Chooses a shot's club. It shows no distances, so it is allowed in competition mode. */
export function ClubPicker({ title, value, onChange, onClose }: ClubPickerProps) {
  const { t } = useTranslation('clubs');
  const clubs = useBag().data?.clubs ?? [];
  const ownIds = SHOT_CLUB_IDS.filter(
    (id) => id === 'putter' || clubs.some((club) => club.id === id),
  );
  const otherIds = SHOT_CLUB_IDS.filter((id) => !ownIds.includes(id));
  const groups =
    clubs.length === 0
      ? [{ label: t('picker.all'), clubIds: SHOT_CLUB_IDS }]
      : [
          { label: t('title'), clubIds: ownIds },
          { label: t('picker.other'), clubIds: otherIds },
        ].filter(({ clubIds }) => clubIds.length > 0);

  function chooseClub(club: string | null): void {
    onChange(club);
    onClose();
  }

  const footer = value !== null && (
    <Button variant="neutral" label={t('picker.none')} onPress={() => chooseClub(null)} />
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      {groups.map((group) => (
        <Column key={group.label} gap="sm">
          <Text variant="label" color="textSecondary">
            {group.label}
          </Text>
          <ClubGrid {...group} value={value} onChange={chooseClub} />
        </Column>
      ))}
    </Sheet>
  );
}
