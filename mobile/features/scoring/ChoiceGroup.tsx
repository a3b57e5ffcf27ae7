import type { ReactNode } from 'react';

import { Column, Row, Text } from '@/components/ui';

const CHOICES_PER_ROW = 5;

export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** A labelled radio group of `ChoiceButton`s, five to a row. */
export function ChoiceGroup({ label, choices }: { label: string; choices: ReactNode[] }) {
  const rowIndexes = listIntegers(0, Math.ceil(choices.length / CHOICES_PER_ROW) - 1);
  const choicesPerRow = Math.ceil(choices.length / rowIndexes.length);
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      {rowIndexes.map((index) => (
        <Row key={index} gap="sm">
          {choices.slice(index * choicesPerRow, (index + 1) * choicesPerRow)}
        </Row>
      ))}
    </Column>
  );
}
