import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, IconButton, Row } from '@/components/ui';
import type { SwipeStep } from '@/features/hole-map';
import type { Schemas } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

interface GreenButtonProps {
  courseId: string;
  /** Without it the button is disabled. */
  holeMap: Schemas['HoleMap'] | undefined;
  /** The hole's number on the scorecard of a round. */
  roundHole?: number;
  stacked?: boolean;
}

export function GreenButton({ courseId, holeMap, roundHole, stacked }: GreenButtonProps) {
  const { t } = useTranslation('holeView');
  const { layoutId, holeNumber } = holeMap ?? {};
  const params = { id: courseId, layoutId, holeNumber, roundHole };
  return (
    <Button
      fill
      compact
      stacked={stacked}
      variant="secondary"
      icon="layers-outline"
      label={t('green')}
      disabled={!holeMap}
      onPress={() => router.push({ pathname: '/course/[id]/green', params })}
    />
  );
}

interface HoleStepperProps {
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: SwipeStep) => void;
  /** Replaces the next button on the last hole. */
  lastHoleAction?: ReactNode;
  children: ReactNode;
}

export function HoleStepper({ hasPrevious, hasNext, onStep, ...props }: HoleStepperProps) {
  const { t } = useTranslation('holeView');
  return (
    <Row gap="sm" justify="space-between">
      <IconButton
        icon="chevron-back"
        label={t('previousHole')}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {props.children}
      {(!hasNext && props.lastHoleAction) || (
        <IconButton
          icon="chevron-forward"
          label={t('nextHole')}
          disabled={!hasNext}
          onPress={() => onStep(1)}
        />
      )}
    </Row>
  );
}
