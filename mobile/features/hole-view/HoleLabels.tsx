import {
  isNearestToAnchor,
  listCandidatesAlong,
  listCandidatesBeside,
  listCandidatesNear,
  listCandidatesOnArc,
  MapLabels,
  measureFlagRectangle,
  projectToScreen,
  useMap,
  type MapLabel,
} from '@/features/hole-map';
import { useDistanceFormat } from '@/features/settings';
import { listArcs } from '@/lib/golf/arcs';
import { measureDistanceM } from '@/lib/golf/distance';
import { listGreenPositions } from '@/lib/golf/green-distances';
import {
  areOverlapping,
  createCentredRectangle,
  type Rectangle,
  type Size,
} from '@/lib/golf/label-layout';
import { measureBounds, type Point } from '@/lib/golf/plane';
import { measureReading } from '@/lib/golf/reading';
import type { ElevatedPosition, Position } from '@/lib/golf/types';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { imageryColors, mapSizes, spacing, useTheme } from '@/lib/theme';

import { useHole } from './hole-context';
import { useHazards } from './use-hazards';
import { useReadingFormat } from './use-reading-format';

interface HoleLabelsProps {
  origin: ElevatedPosition | null;
  measuredPosition: Position | null;
  shotPositions: readonly Position[];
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
  const { viewport } = useMap();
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
  return legs.flatMap(({ key, end, raw, adjusted, slope, description }): MapLabel[] => {
    if (!end) return [];
    const createForm = (caption: string | null): Omit<MapLabel, 'listCandidates'> => {
      const lines: MapLabel['lines'] = [
        { text: raw, variant: 'numeralSmall', color: colors.accent },
      ];
      if (caption) lines.push({ text: caption, variant: 'small', color: colors.text });
      return { key, lines, accessibilityLabel: description };
    };
    const fullForm = createForm(slope);
    const narrowForm = createForm(adjusted && `(${adjusted})`);
    const listAlongLine = (size: Size) => listCandidatesAlong(project(end), point, size);
    return [
      { ...fullForm, listCandidates: listAlongLine },
      { ...narrowForm, listCandidates: listAlongLine },
      { ...narrowForm, listCandidates: () => listCandidatesNear(point, viewport) },
    ];
  });
}

function measureRectangle(points: readonly Point[]): Rectangle {
  const { minX, maxX, minY, maxY } = measureBounds(points);
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

function useHazardLabels(origin: Position | null): MapLabel[] {
  const project = useScreenProjection();
  const greenArea = measureRectangle(listGreenPositions(useHole().green).map(project));
  const hazards = useHazards(origin).map((hazard) => {
    const area = measureRectangle(hazard.positions.map(project));
    const centre = { x: area.x + area.width / 2, y: area.y + area.height / 2 };
    return { ...hazard, area, centre };
  });

  return hazards.flatMap(({ index, type, side, figures, description, area, centre }) => {
    const radius = Math.min(area.width / 2, spacing.xxl) + spacing.xs;
    const color = type === 'water' ? imageryColors.water : imageryColors.sand;
    const sameTypeCentres = hazards.flatMap((other) => (other.type === type ? other.centre : []));
    const createLabel = (texts: string[], listPoints: (size: Size) => Point[]): MapLabel => ({
      key: `hazard-${index}`,
      lines: texts.map((text) => ({ text, variant: 'numeralTiny', color })),
      accessibilityLabel: description,
      // A label that is nearer to another hazard would be read as that hazard's distance.
      listCandidates: (size) =>
        listPoints(size).filter(
          (point) =>
            !areOverlapping(createCentredRectangle(point, size), greenArea, 0) &&
            isNearestToAnchor(point, size, centre, sameTypeCentres),
        ),
    });
    const isLeft = side === 'left';
    const listOutward = (size: Size) => listCandidatesBeside(centre, radius, size, isLeft ? -1 : 1);
    const listInward = (size: Size) => listCandidatesBeside(centre, radius, size, isLeft ? 1 : -1);
    const listInside = (size: Size) =>
      area.width >= size.width && area.height >= size.height ? [centre] : [];
    // Where one line does not fit, the carry is above the reach, as on the hole.
    const stackedFigures = [...figures].reverse();
    return [
      createLabel([joinDetails(...figures)], listOutward),
      createLabel(stackedFigures, listOutward),
      createLabel(stackedFigures, listInside),
      createLabel(stackedFigures, listInward),
    ];
  });
}

/** Labels the arcs up to the first one beyond the target. Screen readers skip them. */
function useArcLabels(origin: Position | null): MapLabel[] {
  const { colors } = useTheme();
  const { unit } = useDistanceFormat();
  const { target } = useHole();
  const { camera, viewport } = useMap();
  const project = useScreenProjection();
  if (!origin) return [];

  const arcs = listArcs(unit);
  const targetDistanceM = measureDistanceM(origin, target);
  const nearerCount = arcs.filter(({ radiusM }) => radiusM < targetDistanceM).length;
  return arcs.slice(0, nearerCount + 1).map(({ distance, radiusM }) => ({
    key: `arc-${distance}`,
    // Less prominent than a hazard's label, so that one beside a bunker is not read as its distance.
    lines: [{ text: String(distance), variant: 'smallStrong', color: colors.textSecondary }],
    listCandidates: (size) =>
      listCandidatesOnArc(project(origin), radiusM * camera.scale, size, viewport),
  }));
}

function useMarkerRectangles({
  origin,
  measuredPosition,
  shotPositions,
}: HoleLabelsProps): Rectangle[] {
  const project = useScreenProjection();
  const cup = project(useHole().target);
  const { player, shot, target } = mapSizes;
  const createSquare = (position: Position | null, side: number): Rectangle[] =>
    position ? [createCentredRectangle(project(position), { width: side, height: side })] : [];
  return [
    measureFlagRectangle(cup),
    ...shotPositions.flatMap((position) => createSquare(position, shot)),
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
