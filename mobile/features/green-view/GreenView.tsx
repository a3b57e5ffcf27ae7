import { Stack } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Header,
  Icon,
  Row,
  Screen,
  ScreenScroll,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { useGrid } from '@/features/downloads';
import {
  PinUpdateNotice,
  useCoursePins,
  useCourseTimeFormat,
  useHoleTarget,
} from '@/features/pins';
import { useDistanceFormat } from '@/features/settings';
import type { Schemas } from '@/lib/api';
import { measureGreenSize } from '@/lib/golf/pin-sheet';
import type { Point } from '@/lib/golf/plane';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { HEIGHT_EXAGGERATION } from './camera';
import { GreenCanvas } from './GreenCanvas';
import { PinSheetTiles } from './PinSheetTiles';
import { buildSlopeMap, type SlopeGrid } from './slope-map';
import { SlopeLegend } from './SlopeLegend';
import { UnmappedGreen } from './UnmappedGreen';

/** A constant, because each new object renders the whole navigator again. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface GreenViewProps {
  title: string;
  course: Schemas['CourseDetail'];
  holeMap: Schemas['HoleMap'];
  isCompetition: boolean;
}

export function GreenView({ title, course, holeMap, isCompetition }: GreenViewProps) {
  const { t } = useTranslation(['green', 'common']);
  const { formatDistance } = useDistanceFormat();
  const formatCourseTime = useCourseTimeFormat(course.timeZone);
  const [view, setView] = useState<'top' | 'threeD'>('top');
  const [canvasSize, setCanvasSize] = useState<Point | null>(null);

  const coursePins = useCoursePins(course.id);
  const { pin, green } = useHoleTarget(coursePins, holeMap);
  const { outline } = green;
  const gridLink = holeMap.assets.slopeGrids.find(({ greenKey }) => greenKey === green.key);
  const gridQuery = useGrid<SlopeGrid>(gridLink && !isCompetition ? gridLink.url : null);
  const grid = gridQuery.data ?? null;
  const slopeMap = useMemo(
    () => (grid && outline ? buildSlopeMap(green, outline, grid) : null),
    [green, outline, grid],
  );

  const size = measureGreenSize(green);
  if (!outline || !size) return <UnmappedGreen title={title} />;

  const { greens } = holeMap.geometry;
  const subtitle = joinDetails(
    greens.length > 1 ? t(green === greens[0] ? 'leftGreen' : 'rightGreen') : null,
    t('size', { depth: formatDistance(size.depthM), width: formatDistance(size.widthM) }),
  );
  const noPinText = coursePins.updatedAtMs !== null && t('noPin');
  const isTilted = slopeMap !== null && view === 'threeD';
  return (
    <Screen header={<Header title={title} subtitle={subtitle} />}>
      {/* A drag across the screen turns the green, so only the edge goes back. */}
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ScreenScroll>
        {isCompetition && <Banner icon="trophy" tone="accent" message={t('competition')} />}
        {!isCompetition && !gridLink && <Banner message={t('noSlopeData')} />}
        {gridQuery.isError && (
          <Banner
            tone="warning"
            message={t('slopeError')}
            action={{ label: t('common:retry'), onPress: () => void gridQuery.refetch() }}
          />
        )}
        {(slopeMap || gridQuery.isLoading) && (
          <SegmentedControl
            label={t('view')}
            options={[
              { value: 'top', label: t('top') },
              { value: 'threeD', label: t('threeD') },
            ]}
            value={view}
            onChange={setView}
          />
        )}
        <View
          style={styles.canvas}
          onLayout={({ nativeEvent: { layout } }) =>
            setCanvasSize({ x: layout.width, y: layout.height })
          }
        >
          {canvasSize && (
            <GreenCanvas {...{ green, outline, pin, grid, slopeMap, isTilted }} size={canvasSize} />
          )}
        </View>
        <Row justify="center" gap="xs">
          <Icon name="caret-up" size="iconSmall" />
          <Text variant="label" color="textSecondary">
            {t('approach')}
          </Text>
        </Row>
        {slopeMap && <SlopeLegend />}
        <PinSheetTiles green={green} pin={pin} grid={grid} />
        <PinUpdateNotice coursePins={coursePins} timeZone={course.timeZone} align="center" />
        <Text variant="small" color="textSecondary" align="center">
          {joinDetails(
            pin ? t('pinSet', { time: formatCourseTime(pin.effectiveFrom) }) : noPinText,
            slopeMap && gridLink ? t(`source.${gridLink.source}`) : null,
          )}
          {slopeMap && '\n'}
          {slopeMap &&
            (isTilted
              ? t('gestureHint', { factor: HEIGHT_EXAGGERATION })
              : joinDetails(
                  t('arrows'),
                  t('contours', { interval: Math.round(slopeMap.contourIntervalM * 100) }),
                ))}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, minHeight: sizes.greenCanvas } });
