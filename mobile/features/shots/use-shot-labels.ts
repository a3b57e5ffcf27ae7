import { useClubNames } from '@/features/clubs';
import {
  listCandidatesNear,
  measureFlagRectangle,
  projectToScreen,
  useMap,
  type MapLabel,
} from '@/features/hole-map';
import { useDistanceFormat } from '@/features/settings';
import { measureDistanceM } from '@/lib/golf/distance';
import { createCentredRectangle, type Rectangle } from '@/lib/golf/label-layout';
import { measureLength, type Point } from '@/lib/golf/plane';
import type { Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { mapSizes, sizes, useTheme } from '@/lib/theme';

/** A label any farther from its shot would seem to belong to another. */
const MAX_LABEL_OFFSET = sizes.emblem;
/** Shots that are shorter on the screen get a small label, so that those around a green all fit. */
const MIN_FULL_LABEL_LENGTH = sizes.control;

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
  /** Returns the best screen position for a label of `height`, from those of its shot's ends. */
  findLabelCentre: (start: Point, end: Point, shot: Item, height: number) => Point;
}

/** Returns the props of a `MapLabels` that shows each shot's distance and club. */
export function useShotLabels<Item extends LabelledShot>(options: ShotLabelOptions<Item>) {
  const { shots, markPositions, flagPosition, findLabelCentre } = options;
  const { t } = useTranslation('shots');
  const { colors } = useTheme();
  const { formatDistance } = useDistanceFormat();
  const { getShortClubName } = useClubNames();
  const { plane, camera, viewport } = useMap();
  const project = (position: Position) => projectToScreen(camera, plane.convertToPoint(position));

  const labels = shots.map((shot, index): MapLabel => {
    const distanceM = measureDistanceM(shot.start, shot.end);
    const distance = formatDistance(distanceM);
    const isShortOnScreen = distanceM * camera.scale < MIN_FULL_LABEL_LENGTH;
    const variant = isShortOnScreen ? 'numeralTiny' : 'numeralSmall';
    const lines: MapLabel['lines'] = [{ text: distance, variant, color: colors.accent }];
    if (shot.club && !isShortOnScreen) {
      lines.push({ text: getShortClubName(shot.club), variant: 'small', color: colors.text });
    }
    return {
      key: `shot-${index + 1}`,
      lines,
      accessibilityLabel: `${t('shot', { number: index + 1 })}, ${distance}`,
      listCandidates: ({ height }) => {
        const centre = findLabelCentre(project(shot.start), project(shot.end), shot, height);
        return [centre, ...listCandidatesNear(centre, viewport)].filter(
          (point) => measureLength(point, centre) <= MAX_LABEL_OFFSET,
        );
      },
    };
  });
  const markSize = { width: mapSizes.shot, height: mapSizes.shot };
  const markers: Rectangle[] = [
    ...markPositions.map((position) => createCentredRectangle(project(position), markSize)),
    ...(flagPosition ? [measureFlagRectangle(project(flagPosition))] : []),
  ];
  return { labels, markers };
}
