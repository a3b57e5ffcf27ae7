import { Banner, Button, showToast } from '@/components/ui';
import { useDistanceFormat } from '@/features/settings';
import { getErrorMessage, type Schemas } from '@/lib/api';
import {
  estimateStandardSet,
  MAX_CLUB_DISTANCE_M,
  MIN_CLUB_DISTANCE_M,
  type ClubId,
} from '@/lib/golf/clubs';
import { useTranslation } from '@/lib/i18n';

import { DistanceSheet } from './DistanceSheet';
import { useRemoveClub, useSaveClubs } from './queries';
import { useClubNames } from './use-club-names';

const CLUB_LIMITS_M = { min: MIN_CLUB_DISTANCE_M, max: MAX_CLUB_DISTANCE_M };
const SEVEN_IRON_LIMITS_M = { min: 40, max: 220 };

function RemoveClubButton({
  club,
  onRemoved,
}: {
  club: Schemas['ClubInput'];
  onRemoved: () => void;
}) {
  const { t } = useTranslation('clubs');
  const { getClubName } = useClubNames();
  const removeClub = useRemoveClub();
  const saveClubs = useSaveClubs();
  const { id, typedDistanceM } = club;

  function restoreClub(): void {
    saveClubs
      .mutateAsync([{ id, typedDistanceM }])
      .catch((error: unknown) => showToast({ message: getErrorMessage(error), tone: 'danger' }));
  }

  function announceRemoval(): void {
    onRemoved();
    showToast({ message: t('removed', { name: getClubName(id) }), onUndo: restoreClub });
  }

  return (
    <>
      {removeClub.error && <Banner tone="danger" message={getErrorMessage(removeClub.error)} />}
      <Button
        compact
        variant="danger"
        icon="trash-outline"
        label={t('remove')}
        loading={removeClub.isPending}
        onPress={() => removeClub.mutate(id, { onSuccess: announceRemoval })}
      />
    </>
  );
}

interface ClubSheetProps {
  id: ClubId;
  /** Absent for a club that is being added. */
  club?: Schemas['ClubDetail'];
  onClose: () => void;
}

export function ClubSheet({ id, club, onClose }: ClubSheetProps) {
  const { t } = useTranslation('clubs');
  const { formatDistance } = useDistanceFormat();
  const { getClubName } = useClubNames();
  const hint = club?.isMeasured
    ? t('form.measuredHint', { distance: formatDistance(club.distanceM) })
    : t('form.hint');
  return (
    <DistanceSheet
      title={getClubName(id)}
      hint={hint}
      initialDistanceM={club?.typedDistanceM}
      limitsM={CLUB_LIMITS_M}
      buildClubs={(typedDistanceM) => [{ id, typedDistanceM }]}
      onClose={onClose}
    >
      {club && <RemoveClubButton club={club} onRemoved={onClose} />}
    </DistanceSheet>
  );
}

export function StandardSetSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('clubs');
  return (
    <DistanceSheet
      title={t('standardSet.title')}
      hint={t('standardSet.hint')}
      limitsM={SEVEN_IRON_LIMITS_M}
      buildClubs={estimateStandardSet}
      onClose={onClose}
    />
  );
}
