import { ClubPicker } from '@/features/clubs';
import { updateShot, type Shot } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';

import { useShotAction } from './use-shot-action';

interface ShotClubPickerProps {
  roundId: string;
  shot: Shot;
  onClose: () => void;
}

export function ShotClubPicker({ roundId, shot, onClose }: ShotClubPickerProps) {
  const { t } = useTranslation('shots');
  const runAction = useShotAction();
  return (
    <ClubPicker
      title={t('clubTitle', { number: shot.seq })}
      value={shot.club}
      onChange={(club) => runAction(() => updateShot(roundId, shot.id, { club }))}
      onClose={onClose}
    />
  );
}
