import { router } from 'expo-router';
import { useState } from 'react';

import { Button, Chip, Row, Sheet } from '@/components/ui';
import type { Round } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';

/** The holes that a video can show, in playing order. */
function listTrackedHoles({ playOrder, holes, shots }: Round): number[] {
  return playOrder.filter(
    (number) =>
      shots.some(({ hole }) => hole === number) &&
      holes.some((hole) => hole.number === number && hole.layoutId !== null),
  );
}

/** Renders nothing for a round without shots. */
export function ExportVideoButton({ round }: { round: Round }) {
  const { t } = useTranslation('video');
  const [isChoosingHole, setIsChoosingHole] = useState(false);
  const holes = listTrackedHoles(round);
  if (holes.length === 0) return null;

  const openExport = (hole?: number) => {
    setIsChoosingHole(false);
    router.push(`/rounds/${round.id}/video${hole ? `?hole=${hole}` : ''}`);
  };
  return (
    <>
      <Row gap="sm" align="stretch">
        <Button fill icon="videocam" label={t('export')} onPress={() => openExport()} />
        {holes.length > 1 && (
          <Button
            variant="neutral"
            label={t('oneHole')}
            accessibilityLabel={t('exportOneHole')}
            onPress={() => setIsChoosingHole(true)}
          />
        )}
      </Row>
      <Sheet
        visible={isChoosingHole}
        title={t('exportOneHole')}
        onClose={() => setIsChoosingHole(false)}
      >
        <Row wrap gap="sm">
          {holes.map((hole) => (
            <Chip key={hole} label={t('hole', { hole })} onPress={() => openExport(hole)} />
          ))}
        </Row>
      </Sheet>
    </>
  );
}
