import Svg, { Ellipse, Line, Path } from 'react-native-svg';

import type { Rectangle } from '@/lib/golf/label-layout';
import type { Point } from '@/lib/golf/plane';
import type { Position } from '@/lib/golf/types';
import { durations, imageryColors, mapSizes, spacing } from '@/lib/theme';

import { MapMarker } from './MapMarker';

const { flagHeight, flagWidth, cup, line } = mapSizes;

/** The cup is at the centre, so the box extends as far below it as the flag does above. */
const FLAG_SIZE = { width: 2 * (flagWidth + line), height: 2 * (flagHeight + line) };

const VIEW_BOX = [-FLAG_SIZE.width / 2, -FLAG_SIZE.height / 2, FLAG_SIZE.width, FLAG_SIZE.height];
const PENNANT = `M0 ${-flagHeight} l${flagWidth} ${flagWidth * 0.35} l${-flagWidth} ${flagWidth * 0.4} z`;

/** Returns the screen area that labels must leave free around a flag at `point`. */
export function measureFlagRectangle(point: Point): Rectangle {
  return {
    x: point.x - flagWidth,
    y: point.y - flagHeight,
    width: 2 * flagWidth,
    height: flagHeight + spacing.md,
  };
}

interface FlagMarkerProps {
  position: Position;
  label: string;
  /** A white flag marks the green's centre when no pin is published. */
  isPin?: boolean;
}

export function FlagMarker({ position, label, isPin = true }: FlagMarkerProps) {
  return (
    <MapMarker position={position} label={label} durationMs={durations.pulse} {...FLAG_SIZE}>
      <Svg viewBox={VIEW_BOX.join(' ')} {...FLAG_SIZE}>
        <Ellipse rx={cup / 2} ry={cup / 3} fill={imageryColors.black} />
        <Path
          d={PENNANT}
          fill={isPin ? imageryColors.flag : imageryColors.line}
          stroke={imageryColors.line}
          strokeLinejoin="round"
        />
        <Line
          y2={-flagHeight}
          stroke={imageryColors.line}
          strokeWidth={line}
          strokeLinecap="round"
        />
      </Svg>
    </MapMarker>
  );
}
