import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui';
import type { SwipeStep } from '@/features/hole-map';
import { useTranslation } from '@/lib/i18n';

import { SwipeArea } from './SwipeArea';

interface UnmappedHoleProps {
  message: string;
  onSwipe: (step: SwipeStep) => void;
  children?: ReactNode;
}

export function UnmappedHole({ message, onSwipe, children }: UnmappedHoleProps) {
  const { t } = useTranslation('holeView');
  return (
    <SwipeArea onSwipe={onSwipe}>
      <EmptyState icon="golf-outline" title={t('unmapped.title')} message={message} />
      {children}
    </SwipeArea>
  );
}
