import { useState } from 'react';

import { Button, Text } from '@/components/ui';
import { FlagMarker, HoleMap, MapLabels, MapLine, MapPanel, MapShapes } from '@/features/hole-map';
import type { Shot } from '@/features/rounds';
import type { Schemas } from '@/lib/api';
import { measureDistanceM } from '@/lib/golf/distance';
import { listGreenPositions } from '@/lib/golf/green-distances';
import { interpolatePoint } from '@/lib/golf/plane';
import type { Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, imageryColors, mapSizes } from '@/lib/theme';

import { isTeeShotMissing } from './hole-shots';
import type { ShotTarget } from './shot-target';
import { ShotMarks } from './ShotMarks';
import type { ShotEditor } from './use-shot-editor';
import { useShotLabels } from './use-shot-labels';

interface EditorMarksProps {
  shots: Shot[];
  selectedId: string | undefined;
  target: ShotTarget;
}

function EditorMarks({ shots, selectedId, target }: EditorMarksProps) {
  const { t } = useTranslation('holeView');
  const lastShot = shots.at(-1);
  const labelProps = useShotLabels({
    shots: shots.map((shot, index) => ({
      start: shot,
      end: shots[index + 1] ?? target.position,
      club: shot.club,
    })),
    markPositions: shots,
    flagPosition: target.position,
    findLabelCentre: (start, end) => interpolatePoint(start, end, 0.5),
  });
  return (
    <>
      {lastShot && (
        <MapShapes>
          <MapLine
            start={lastShot}
            end={target.position}
            stroke={imageryColors.line}
            strokeWidth={mapSizes.line}
            strokeDasharray={mapSizes.lineDash}
          />
        </MapShapes>
      )}
      <FlagMarker {...target} label={t(target.isPin ? 'markers.pin' : 'markers.centre')} />
      <ShotMarks shots={shots} selectedId={selectedId} />
      <MapLabels {...labelProps} />
    </>
  );
}

interface EditorMapProps {
  editor: ShotEditor;
  holeMap: Schemas['HoleMap'];
  target: ShotTarget;
  attribution: string;
}

export function EditorMap({ editor, holeMap, target, attribution }: EditorMapProps) {
  const { t } = useTranslation('shots');
  const { shots, selectedShot } = editor;
  const { geometry } = holeMap;
  const [draggedPosition, setDraggedPosition] = useState<Position | null>(null);
  const shownShots = shots.map((shot) =>
    shot === selectedShot ? { ...shot, ...draggedPosition } : shot,
  );
  const greenPositions = geometry.greens.flatMap(listGreenPositions);

  function handleTap(position: Position, touchRadiusM: number): void {
    const [tappedShot] = shots
      .filter((shot) => measureDistanceM(shot, position) <= touchRadiusM)
      .sort(
        (first, second) => measureDistanceM(first, position) - measureDistanceM(second, position),
      );
    if (tappedShot) editor.selectShot(tappedShot.id);
    else if (selectedShot) editor.moveShot(position);
    else editor.addShotAt(position);
  }

  const topRight = (
    <MapPanel>
      <Text variant="smallStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {selectedShot ? t('editor.moveHint', { number: selectedShot.seq }) : t('editor.addHint')}
      </Text>
    </MapPanel>
  );
  const bottomLeft = isTeeShotMissing(shots[0], geometry) && (
    <Button
      compact
      variant="neutral"
      icon="add"
      label={t('addTeeShot')}
      onPress={() => editor.addTeeShot(geometry)}
    />
  );

  return (
    <HoleMap
      holeMap={holeMap}
      attribution={attribution}
      framedPositions={[...geometry.lineOfPlay, ...greenPositions, ...shots]}
      greenPositions={greenPositions}
      overlays={{ topRight, bottomLeft }}
      draggablePosition={selectedShot}
      onDrag={setDraggedPosition}
      onDragEnd={(position) => editor.moveShot(position, () => setDraggedPosition(null))}
      onTap={handleTap}
    >
      <EditorMarks shots={shownShots} selectedId={selectedShot?.id} target={target} />
    </HoleMap>
  );
}
