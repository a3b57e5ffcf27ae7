import { useClubNames } from '@/features/clubs';
import {
  listCandidatesAround,
  measureFlagRectangle,
  projectToScreen,
  useMap,
  type MapLabel,
} from '@/features/hole-map';
import { useDistanceFormat } from '@/features/settings';
import { measureDistanceM } from '@/lib/golf/distance';
import { createCentredRectangle, type Rectangle } from '@/lib/golf/label-layout';
import type { Point } from '@/lib/golf/plane';
import type { Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { mapSizes, spacing, useTheme } from '@/lib/theme';

interface LabelledShot {
  start: Position;
  end: Position;
  club: string | null;
}

interface ShotLabelOptions<Item> {
  /** In playing order, from the hole's first shot. */
  shots: readonly Item[];
  markPositions: readonly Position[];
  flagPosition: Position | undefined;
  /** Returns the screen position that a shot's label is placed at or next to. */
  findAnchor: (start: Point, end: Point, shot: Item) => Point;
  /** Returns the label centres that are tried before those around the anchor. */
  listPreferredCandidates: (anchor: Point, height: number) => Point[];
}

/** Returns the props of a `MapLabels` that shows each shot's distance and club. */
export function useShotLabels<Item extends LabelledShot>(options: ShotLabelOptions<Item>) {
  const { shots, markPositions, flagPosition, findAnchor, listPreferredCandidates } = options;
  const { t } = useTranslation('shots');
  const { colors } = useTheme();
  const { formatDistance } = useDistanceFormat();
  const { getShortClubName } = useClubNames();
  const { plane, camera } = useMap();
  const project = (position: Position) => projectToScreen(camera, plane.convertToPoint(position));

  const labels = shots.map((shot, index): MapLabel => {
    const distance = formatDistance(measureDistanceM(shot.start, shot.end));
    const lines: MapLabel['lines'] = [{ text: distance, variant: 'numeralSmall', color: colors.accent }];
    if (shot.club) lines.push({ text: getShortClubName(shot.club), variant: 'small', color: colors.text });
    const anchor = findAnchor(project(shot.start), project(shot.end), shot);
    return {
      key: `shot-${index + 1}`,
      lines,
      accessibilityLabel: `${t('shot', { number: index + 1 })}, ${distance}`,
      listCandidates: (size) => [
        ...listPreferredCandidates(anchor, size.height),
        ...[spacing.lg, spacing.xxl].flatMap((radius) => listCandidatesAround(anchor, radius, size)),
      ],
    };
  });
  const markSize = { width: mapSizes.shot, height: mapSizes.shot };
  const markers: Rectangle[] = [
    ...markPositions.map((position) => createCentredRectangle(project(position), markSize)),
    ...(flagPosition ? [measureFlagRectangle(project(flagPosition))] : []),
  ];
  return { labels, markers };
}
