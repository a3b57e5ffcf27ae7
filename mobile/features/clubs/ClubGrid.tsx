import { StyleSheet, View } from 'react-native';

import { ChoiceButton, Row } from '@/components/ui';
import type { ShotClubId } from '@/lib/golf/clubs';
import { spacing } from '@/lib/theme';

import { useClubNames } from './use-club-names';

interface ClubGridProps<Id> {
  label: string;
  clubIds: readonly Id[];
  value?: string | null;
  onChange: (id: Id) => void;
}

export function ClubGrid<Id extends ShotClubId>({
  label,
  clubIds,
  value,
  onChange,
}: ClubGridProps<Id>) {
  const { getClubName, getShortClubName } = useClubNames();
  return (
    <Row wrap role="radiogroup" aria-label={label} align="stretch" style={styles.grid}>
      {clubIds.map((id) => (
        <View key={id} style={styles.cell}>
          <ChoiceButton
            label={getShortClubName(id)}
            accessibilityLabel={getClubName(id)}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '25%', flexDirection: 'row', padding: spacing.xs },
});
