import type { ReactNode } from 'react';

import { ChoiceButton, Column, Row, Sheet, Text } from '@/components/ui';
import { getCard, type Round } from '@/features/rounds';
import { sliceNine } from '@/lib/golf/scoring';
import { joinDetails, useTranslation } from '@/lib/i18n';

const COLUMN_COUNT = 3;

interface HoleOption {
  /** Unique among all groups. */
  value: number;
  number: number;
  par: number;
  strokes?: number | null;
}

interface HoleGroup {
  name: string | null;
  holes: HoleOption[];
}

interface HolePickerProps {
  visible: boolean;
  title: string;
  groups: HoleGroup[];
  value: number;
  onChange: (value: number) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Returns one group for each nine, with the user's scores. A hole's `value` is its number. */
export function listRoundHoleGroups(round: Round): HoleGroup[] {
  const holes = getCard(round, round.playerId).map((hole) => ({ ...hole, value: hole.number }));
  return round.nines.map(({ name }, index) => ({ name, holes: sliceNine(holes, index) }));
}

function splitIntoRows(holes: HoleOption[]): HoleOption[][] {
  return Array.from({ length: Math.ceil(holes.length / COLUMN_COUNT) }, (_, index) =>
    holes.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );
}

export function HolePicker(props: HolePickerProps) {
  const { visible, title, groups, value, onChange, onClose, children } = props;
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
    <Sheet visible title={title} onClose={onClose}>
      {groups.map(({ name, holes }, groupIndex) => (
        <Column key={groupIndex} role="radiogroup" aria-label={name ?? title} gap="sm">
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
