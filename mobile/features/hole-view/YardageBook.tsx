import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BackButton, Chip, EmptyState } from '@/components/ui';
import type { CoursePackage } from '@/features/downloads';
import { findHoleMap, HolePicker, type SwipeStep } from '@/features/hole-map';
import { useCoursePins } from '@/features/pins';
import { useIsCompetitionCourse } from '@/features/rounds';
import { useDistanceFormat } from '@/features/settings';
import type { Schemas } from '@/lib/api';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import { findTeeLength } from './find-tee-length';
import { GreenButton, HoleStepper } from './HoleButtons';
import { HoleProvider } from './HoleProvider';
import { HoleScreen } from './HoleScreen';
import { MapView } from './MapView';
import { SwipeArea } from './SwipeArea';

/** Optional route parameters. */
export type YardageStart = { layoutId?: string; holeNumber?: string; tee?: string };

/** Every hole of the course. `value` is its index in the result. */
function listCourseHoles({ layouts }: Schemas['CourseDetail']) {
  return layouts
    .flatMap(({ id, name, holes }) =>
      holes.map((hole) => ({
        ...hole,
        layoutId: id,
        layoutName: name,
        layoutHoleNumber: hole.number,
      })),
    )
    .map((hole, value) => ({ ...hole, value }));
}

interface YardageBookProps {
  coursePackage: CoursePackage;
  start: YardageStart;
}

/** Hole View for any hole of a course, measured from a tee, without GPS. */
export function YardageBook({ coursePackage, start }: YardageBookProps) {
  const { t } = useTranslation('holeView');
  const { formatDistance } = useDistanceFormat();
  const { course } = coursePackage;
  const coursePins = useCoursePins(course.id);
  const isCompetition = useIsCompetitionCourse(course.id);
  const holes = listCourseHoles(course);
  const startHole = holes.find(
    ({ layoutId, number }) =>
      layoutId === start.layoutId && number === Number(start.holeNumber ?? 1),
  );
  const [holeIndex, setHoleIndex] = useState(startHole?.value ?? 0);
  const [teeName, setTeeName] = useState(start.tee ?? null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  // A newer version of the course can have fewer holes.
  const hole = holes[holeIndex] ?? holes[0];
  if (!hole) throw new RangeError(`course ${course.id} has hole maps but no holes`);
  const holeMap = findHoleMap(coursePackage, hole);
  const teeLength = findTeeLength(coursePackage, hole, teeName);
  const stepHole = (step: SwipeStep) => setHoleIndex((holes[hole.value + step] ?? hole).value);

  const footer = (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('yardage.tee')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tees}
      >
        {hole.teeLengths.map(({ tee, lengthM }) => (
          <Chip
            key={tee}
            label={joinDetails(tee, formatDistance(lengthM))}
            selected={tee === teeLength?.tee}
            onPress={() => setTeeName(tee)}
          />
        ))}
      </ScrollView>
      <HoleStepper
        hasPrevious={hole.value > 0}
        hasNext={hole.value < holes.length - 1}
        onStep={stepHole}
      >
        <GreenButton courseId={course.id} holeMap={holeMap} />
      </HoleStepper>
    </>
  );

  return (
    <HoleScreen
      holeNumber={hole.number}
      par={hole.par}
      subtitle={joinDetails(hole.layoutName, course.name)}
      onOpenPicker={() => setIsPickerVisible(true)}
      leading={<BackButton />}
      footer={footer}
    >
      {holeMap ? (
        <HoleProvider
          key={hole.value}
          course={course}
          holeMap={holeMap}
          coursePins={coursePins}
          teeName={teeName}
          usesGps={false}
          isCompetition={isCompetition}
        >
          <MapView onSwipe={stepHole} />
        </HoleProvider>
      ) : (
        <SwipeArea onSwipe={stepHole}>
          <EmptyState
            icon="golf-outline"
            title={t('unmapped.title')}
            message={t('unmapped.yardage')}
          />
        </SwipeArea>
      )}
      <HolePicker
        visible={isPickerVisible}
        title={t('picker.title')}
        groups={course.layouts.map(({ id, name }) => ({
          name,
          holes: holes.filter(({ layoutId }) => layoutId === id),
        }))}
        value={hole.value}
        onChange={setHoleIndex}
        onClose={() => setIsPickerVisible(false)}
      />
    </HoleScreen>
  );
}

const styles = StyleSheet.create({ tees: { gap: spacing.sm } });
