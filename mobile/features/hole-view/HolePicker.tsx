import type { ReactNode } from 'react';

import { ChoiceButton, Column, Row, Sheet, Text } from '@/components/ui';
import { joinDetails, useTranslation } from '@/lib/i18n';

const COLUMN_COUNT = 3;

export interface HoleOption {
  /** Unique among all groups. */
  value: number;
  number: number;
  par: number;
  strokes?: number | null;
}

interface HolePickerProps {
  visible: boolean;
  groups: { name: string | null; holes: HoleOption[] }[];
  value: number;
  onChange: (value: number) => void;
  onClose: () => void;
  children?: ReactNode;
}

function splitIntoRows(holes: HoleOption[]): HoleOption[][] {
  return Array.from({ length: Math.ceil(holes.length / COLUMN_COUNT) }, (_, index) =>
    holes.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );
}

export function HolePicker({
  visible,
  groups,
  value,
  onChange,
  onClose,
  children,
}: HolePickerProps) {
  const { t } = useTranslation('holeView');
  if (!visible) return null;
  const renderHole = (hole: HoleOption) => {
    const score = typeof hole.strokes === 'number' && t('picker.scored', { strokes: hole.strokes });
    const caption = joinDetails(t('par', { par: hole.par }), score);
    return (
      <ChoiceButton
        key={hole.value}
        label={hole.number}
        caption={caption}
        accessibilityLabel={joinDetails(t('hole', { number: hole.number }), caption)}
        selected={hole.value === value}
        onPress={() => {
          onChange(hole.value);
          onClose();
        }}
      />
    );
  };

  return (
    <Sheet visible title={t('picker.title')} onClose={onClose}>
      {groups.map(({ name, holes }, groupIndex) => (
        <Column key={groupIndex} role="radiogroup" aria-label={name ?? t('picker.title')} gap="sm">
          {name && (
            <Text variant="label" color="textSecondary">
              {name}
            </Text>
          )}
          {splitIntoRows(holes).map((row, rowIndex) => (
            <Row key={rowIndex} gap="sm">
              {row.map(renderHole)}
            </Row>
          ))}
        </Column>
      ))}
      {children}
    </Sheet>
  );
}
