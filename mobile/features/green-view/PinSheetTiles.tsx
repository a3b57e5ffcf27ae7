import { Row, StatTile } from '@/components/ui';
import { useDistanceFormat } from '@/features/settings';
import { measurePinSheetPosition } from '@/lib/golf/pin-sheet';
import type { Green, Position } from '@/lib/golf/types';
import { MISSING_VALUE, useFormat, useTranslation } from '@/lib/i18n';

import { sampleSlopePercent, type SlopeGrid } from './slope-map';

interface PinSheetTilesProps {
  green: Green;
  pin: Position | null;
  grid: SlopeGrid | null;
}

/** Where the pin is as on a pin sheet, and the slope there. Without a pin, the centre's. */
export function PinSheetTiles({ green, pin, grid }: PinSheetTilesProps) {
  const { t } = useTranslation('green');
  const { formatNumber } = useFormat();
  const { formatDistance } = useDistanceFormat();
  const target = pin ?? green.centre;
  const position = measurePinSheetPosition(green, target);
  const slopePercent = grid && sampleSlopePercent(grid, target);
  return (
    <Row gap="sm">
      <StatTile label={t('fromFront')} value={formatDistance(position?.fromFrontM ?? null)} />
      <StatTile
        label={t(`fromSide.${position?.side ?? 'left'}`)}
        value={formatDistance(position?.fromSideM ?? null)}
      />
      {grid && (
        <StatTile
          label={t(pin ? 'slopeAtPin' : 'slopeAtCentre')}
          value={slopePercent === null ? MISSING_VALUE : `${formatNumber(slopePercent, 1)}%`}
        />
      )}
    </Row>
  );
}
