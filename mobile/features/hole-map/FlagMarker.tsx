import Svg, { Ellipse, Line, Path } from 'react-native-svg';

import type { Position } from '@/lib/golf/types';
import { durations, imageryColors, mapSizes } from '@/lib/theme';

import { MapMarker } from './MapMarker';

const { flagHeight, flagWidth, cup, line } = mapSizes;

/** The cup is at the centre, so the box extends as far below it as the flag does above. */
const FLAG_SIZE = { width: 2 * (flagWidth + line), height: 2 * (flagHeight + line) };

const VIEW_BOX = [-FLAG_SIZE.width / 2, -FLAG_SIZE.height / 2, FLAG_SIZE.width, FLAG_SIZE.height];
const PENNANT = `M0 ${-flagHeight} l${flagWidth} ${flagWidth * 0.35} l${-flagWidth} ${flagWidth * 0.4} z`;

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
