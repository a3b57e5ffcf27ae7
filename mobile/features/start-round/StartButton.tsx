import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Dialog, Icon, Row, Text } from '@/components/ui';
import {
  isLocationBlocked,
  selectLocationStatus,
  selectUsablePosition,
  useLocation,
} from '@/features/location';
import { useActiveRound, useRoundAction } from '@/features/rounds';
import { isOnCourse } from '@/lib/golf/boundary';
import type { Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE } from '@/lib/theme';

import type { Course } from './round-plan';

const STATUS_APPEARANCES = {
  ready: { icon: 'checkmark-circle', color: 'success' },
  outside: { icon: 'navigate-circle-outline', color: 'warning' },
  locating: { icon: 'locate-outline', color: 'textSecondary' },
  blocked: { icon: 'location-outline', color: 'warning' },
} as const;

function useStartStatus(course: Course) {
  const position = useLocation(selectUsablePosition);
  const isBlocked = useLocation((state) => isLocationBlocked(selectLocationStatus(state)));
  if (!position) return { status: isBlocked ? 'blocked' : 'locating' } as const;
  return isOnCourse(position, course)
    ? ({ status: 'ready', position } as const)
    : ({ status: 'outside' } as const);
}

interface StartButtonProps {
  course: Course;
  onStart: (position: Position) => Promise<unknown>;
}

/** Enabled only on the course. Asks first when another round is in progress. */
export function StartButton({ course, onStart }: StartButtonProps) {
  const { t } = useTranslation('startRound');
  const { status, position } = useStartStatus(course);
  const activeRound = useActiveRound();
  const [positionToConfirm, setPositionToConfirm] = useState<Position | null>(null);
  const start = useRoundAction(() => router.replace('/round'));
  const { icon, color } = STATUS_APPEARANCES[status];

  function startAt(startPosition: Position): void {
    setPositionToConfirm(null);
    start.run(() => onStart(startPosition));
  }

  function requestStart(): void {
    if (!position) return;
    if (activeRound) setPositionToConfirm(position);
    else startAt(position);
  }

  return (
    <>
      {start.errorMessage ? <Banner tone="danger" message={start.errorMessage} /> : null}
      <Row role="status" gap="sm" justify="center">
        <Icon name={icon} color={color} />
        <Text
          variant="captionStrong"
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.status}
        >
          {t(`status.${status}`)}
        </Text>
      </Row>
      <Button
        label={t('title')}
        disabled={!position}
        loading={start.isPending}
        onPress={requestStart}
      />
      {positionToConfirm && activeRound && (
        <Dialog
          visible
          title={t('active.confirmTitle')}
          message={t('active.confirmMessage', { courseName: activeRound.courseName })}
          confirmLabel={t('active.confirm')}
          onConfirm={() => startAt(positionToConfirm)}
          onCancel={() => setPositionToConfirm(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { flexShrink: 1 } });
