import {
  listCandidatesAlong,
  listCandidatesAround,
  listCandidatesOnArc,
  MapLabels,
  projectToScreen,
  useMap,
  type MapLabel,
} from '@/features/hole-map';
import { useDistanceFormat } from '@/features/settings';
import { listArcs } from '@/lib/golf/arcs';
import { createCentredRectangle, type Rectangle } from '@/lib/golf/label-layout';
import { measureBounds, type Point } from '@/lib/golf/plane';
import { measureReading } from '@/lib/golf/reading';
import type { ElevatedPosition, Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { imageryColors, mapSizes, spacing, useTheme } from '@/lib/theme';

import { useHole } from './hole-context';
import { useHazards } from './use-hazards';
import { useReadingFormat } from './use-reading-format';

interface HoleLabelsProps {
  origin: ElevatedPosition | null;
  measuredPosition: Position | null;
}

function useScreenProjection(): (position: Position) => Point {
  const { plane, camera } = useMap();
  return (position) => projectToScreen(camera, plane.convertToPoint(position));
}

function useMeasurementLabels({ origin, measuredPosition }: HoleLabelsProps): MapLabel[] {
  const { t } = useTranslation('holeView');
  const { colors } = useTheme();
  const { pin, target, getElevation } = useHole();
  const project = useScreenProjection();
  const formatReading = useReadingFormat();
  if (!measuredPosition) return [];

  const toTarget = origin && measureReading(origin, measuredPosition, getElevation);
  const toPin = measureReading(measuredPosition, target, getElevation);
  const legs = [
    { key: 'to-target', end: origin, ...formatReading(t('measure.toTarget'), toTarget) },
    {
      key: 'to-pin',
      end: target,
      ...formatReading(t(pin ? 'measure.toPin' : 'measure.toCentre'), toPin),
    },
  ];
  const point = project(measuredPosition);
  return legs.flatMap(({ key, end, raw, slope, description }): MapLabel[] => {
    if (!end) return [];
    const lines: MapLabel['lines'] = [{ text: raw, variant: 'numeralSmall', color: colors.accent }];
    if (slope) lines.push({ text: slope, variant: 'small', color: colors.text });
    const listCandidates: MapLabel['listCandidates'] = (size) => [
      ...listCandidatesAlong(project(end), point, size),
      ...[1, 2].flatMap((ring) => listCandidatesAround(point, ring * mapSizes.target, size)),
    ];
    return [{ key, lines, accessibilityLabel: description, listCandidates }];
  });
}

function useHazardLabels(origin: Position | null): MapLabel[] {
  const project = useScreenProjection();
  const greenX = project(useHole().green.centre).x;
  return useHazards(origin).map(({ index, type, text, description, positions }) => {
    const { minX, maxX, minY, maxY } = measureBounds(positions.map(project));
    const centre = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
    const color = type === 'water' ? imageryColors.water : imageryColors.sand;
    return {
      key: `hazard-${index}`,
      lines: [{ text, variant: 'numeralTiny', color }],
      accessibilityLabel: description,
      // Outside the hole first, so that the label covers neither the hazard nor the fairway.
      listCandidates: (size) => {
        const side = centre.x < greenX ? -1 : 1;
        const radius = Math.min((maxX - minX) / 2, spacing.xxl) + spacing.xs;
        return [...listCandidatesAround(centre, radius, size, side), centre];
      },
    };
  });
}

function useArcLabels(origin: Position | null): MapLabel[] {
  const { colors } = useTheme();
  const { unit, unitLabel } = useDistanceFormat();
  const { camera, viewport } = useMap();
  const project = useScreenProjection();
  if (!origin) return [];

  return listArcs(unit).map(({ distance, radiusM }) => ({
    key: `arc-${distance}`,
    lines: [{ text: String(distance), variant: 'numeralTiny', color: colors.text }],
    accessibilityLabel: `${distance} ${unitLabel}`,
    listCandidates: (size) =>
      listCandidatesOnArc(project(origin), radiusM * camera.scale, size, viewport),
  }));
}

function useMarkerRectangles({ origin, measuredPosition }: HoleLabelsProps): Rectangle[] {
  const project = useScreenProjection();
  const cup = project(useHole().target);
  const { flagWidth, flagHeight, player, target } = mapSizes;
  const createSquare = (position: Position | null, side: number): Rectangle[] =>
    position ? [createCentredRectangle(project(position), { width: side, height: side })] : [];
  return [
    {
      x: cup.x - flagWidth,
      y: cup.y - flagHeight,
      width: 2 * flagWidth,
      height: flagHeight + spacing.md,
    },
    ...createSquare(origin, player),
    ...createSquare(measuredPosition, target),
  ];
}

export function HoleLabels(props: HoleLabelsProps) {
  const labels = [
    ...useMeasurementLabels(props),
    ...useHazardLabels(props.origin),
    ...useArcLabels(props.origin),
  ];
  return <MapLabels labels={labels} markers={useMarkerRectangles(props)} />;
}
