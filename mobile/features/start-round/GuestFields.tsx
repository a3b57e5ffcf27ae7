import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, SectionTitle } from '@/components/ui';
import { InviteBeforeStartButton } from '@/features/invitations';
import { MAX_PLAYERS } from '@/features/rounds';
import { GuestNameSheet, GuestRow } from '@/features/scoring';
import { useTranslation } from '@/lib/i18n';

import type { Course } from './round-plan';

interface GuestFieldsProps {
  course: Course;
  guestNames: string[];
  onChange: (guestNames: string[]) => void;
}

export function GuestFields({ course, guestNames, onChange }: GuestFieldsProps) {
  const { t } = useTranslation('scoring');
  const [isAdding, setIsAdding] = useState(false);
  const hasVacancy = guestNames.length + 1 < MAX_PLAYERS;
  return (
    <Column>
      <SectionTitle title={t('players.title')} />
      <Column gap="sm">
        {guestNames.map((name, index) => (
          <GuestRow
            key={index}
            name={name}
            onRemove={() => onChange(guestNames.filter((_, otherIndex) => otherIndex !== index))}
          />
        ))}
        {hasVacancy && (
          <Row wrap gap="sm">
            <Button
              compact
              variant="secondary"
              icon="person-add-outline"
              label={t('players.add')}
              style={styles.button}
              onPress={() => setIsAdding(true)}
            />
            <InviteBeforeStartButton course={course} />
          </Row>
        )}
      </Column>
      {isAdding && (
        <GuestNameSheet
          onSubmit={(name) => {
            onChange([...guestNames, name]);
            setIsAdding(false);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
