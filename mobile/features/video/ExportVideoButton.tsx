import { router } from 'expo-router';
import { useState } from 'react';

import { Button, Chip, Row, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export function ExportVideoButton({ roundId, holes }: { roundId: string; holes: number[] }) {
  const { t } = useTranslation('video');
  const [isChoosingHole, setIsChoosingHole] = useState(false);

  const openExport = (hole?: number) => {
    setIsChoosingHole(false);
    router.push(`/rounds/${roundId}/video${hole ? `?hole=${hole}` : ''}`);
  };
  return (
    <>
      <Row gap="sm" align="stretch">
        <Button
          fill
          limitsFontScale
          icon="videocam"
          label={t('export')}
          onPress={() => openExport()}
        />
        {holes.length > 1 && (
          <Button
            limitsFontScale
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
