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
import { areOverlapping, createCentredRectangle, type Rectangle } from '@/lib/golf/label-layout';
import { listGreenPositions } from '@/lib/golf/green-distances';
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

function measureRectangle(points: readonly Point[]): Rectangle {
  const { minX, maxX, minY, maxY } = measureBounds(points);
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

function useHazardLabels(origin: Position | null): MapLabel[] {
  const project = useScreenProjection();
  const greenArea = measureRectangle(listGreenPositions(useHole().green).map(project));
  return useHazards(origin).map(({ index, type, side, text, description, positions }) => {
    const { x, y, width, height } = measureRectangle(positions.map(project));
    const centre = { x: x + width / 2, y: y + height / 2 };
    const radius = Math.min(width / 2, spacing.xxl) + spacing.xs;
    const color = type === 'water' ? imageryColors.water : imageryColors.sand;
    return {
      key: `hazard-${index}`,
      lines: [{ text, variant: 'numeralTiny', color }],
      accessibilityLabel: description,
      // The side away from the fairway comes first, and the green is never covered.
      listCandidates: (size) =>
        [...listCandidatesAround(centre, radius, size, side === 'left' ? -1 : 1), centre].filter(
          (point) => !areOverlapping(createCentredRectangle(point, size), greenArea, 0),
        ),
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
