import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, Column, Row, SectionTitle, Sheet, StatTile } from '@/components/ui';
import type { CourseDetail } from '@/features/courses';
import { useDistanceFormat } from '@/features/settings';
import { listTees, sumPar, sumTeeLength, type Layout } from '@/lib/golf/layouts';
import { useFormat, useTranslation } from '@/lib/i18n';

import { LayoutScorecard } from './LayoutScorecard';

export function LayoutsSection({ course }: { course: CourseDetail }) {
  const { t } = useTranslation('courseDetail');
  const { formatNumber } = useFormat();
  const { unit, unitLabel } = useDistanceFormat();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { layouts } = course;
  const selectedLayout = layouts.find((layout) => layout.id === selectedId);
  if (layouts.length === 0) return null;

  function formatLongestLength(layout: Layout): string | undefined {
    const length = Math.max(
      0,
      ...listTees(layout).map((tee) => sumTeeLength(layout, tee, unit) ?? 0),
    );
    return length > 0 ? `${formatNumber(length)} ${unitLabel}` : undefined;
  }

  const yardageBookAction = {
    label: t('yardageBook'),
    onPress: () => router.push(`/course/${course.id}/yardage`),
  };
  return (
    <Column>
      <SectionTitle
        title={t('layouts')}
        action={course.hasGpsMaps ? yardageBookAction : undefined}
      />
      <Row wrap gap="sm" align="stretch">
        {layouts.map((layout) => (
          <View key={layout.id} style={layouts.length === 4 ? styles.half : styles.third}>
            <StatTile
              value={sumPar(layout)}
              label={layout.name}
              caption={formatLongestLength(layout)}
              onPress={() => setSelectedId(layout.id)}
            />
          </View>
        ))}
      </Row>
      {selectedLayout && (
        <Sheet
          visible
          title={t('scorecard.title')}
          subtitle={t(`scorecard.subtitle.${unit}`, { courseName: course.name })}
          onClose={() => setSelectedId(null)}
          header={
            <ChipGroup label={t('layouts')}>
              {layouts.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  selected={id === selectedId}
                  onPress={() => setSelectedId(id)}
                />
              ))}
            </ChipGroup>
          }
        >
          <LayoutScorecard layout={selectedLayout} />
        </Sheet>
      )}
    </Column>
  );
}

// Four layouts are set in pairs, so that a row of three does not leave one tile alone.
const styles = StyleSheet.create({
  half: { flexDirection: 'row', flexGrow: 1, flexBasis: '45%' },
  third: { flexDirection: 'row', flexGrow: 1, flexBasis: '30%' },
});
