import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/lib/golf/label-layout';
import { spacing } from '@/lib/theme';

import { OVERLAY_BOTTOM_MARGIN, OVERLAY_MARGIN, type Corner } from './framing';

interface MapOverlaysProps {
  content: Partial<Record<Corner, ReactNode>>;
  onCornerResize: (corner: Corner, size: Size) => void;
}

/** Lays out the four corners. It is a sibling of the map, so a press here never reaches the map. */
export function MapOverlays({ content, onCornerResize }: MapOverlaysProps) {
  const renderCorner = (corner: Corner) => (
    <View
      testID={`overlay-${corner}`}
      style={[styles.corner, styles[corner]]}
      onLayout={({ nativeEvent: { layout } }) =>
        onCornerResize(corner, { width: layout.width, height: layout.height })
      }
    >
      {content[corner]}
    </View>
  );
  return (
    <>
      <View style={[styles.row, styles.top]}>
        {renderCorner('topLeft')}
        {renderCorner('topRight')}
      </View>
      <View style={[styles.row, styles.bottom]}>
        {renderCorner('bottomLeft')}
        {renderCorner('bottomRight')}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: OVERLAY_MARGIN,
    right: OVERLAY_MARGIN,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  top: { top: OVERLAY_MARGIN, alignItems: 'flex-start' },
  bottom: { bottom: OVERLAY_BOTTOM_MARGIN, alignItems: 'flex-end' },
  corner: { gap: spacing.xs, pointerEvents: 'box-none' },
  topLeft: { alignItems: 'stretch' },
  topRight: { alignItems: 'flex-end', flexShrink: 1 },
  bottomLeft: { alignItems: 'flex-start', flexShrink: 1 },
  bottomRight: { alignItems: 'flex-end' },
});
