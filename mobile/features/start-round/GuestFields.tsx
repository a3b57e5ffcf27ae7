import { useState } from 'react';

import { Button, Column, SectionTitle } from '@/components/ui';
import { MAX_PLAYERS } from '@/features/rounds';
import { GuestNameDialog, GuestRow } from '@/features/scoring';
import { useTranslation } from '@/lib/i18n';

interface GuestFieldsProps {
  guestNames: string[];
  onChange: (guestNames: string[]) => void;
}

export function GuestFields({ guestNames, onChange }: GuestFieldsProps) {
  const { t } = useTranslation('scoring');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Column gap="sm">
      <SectionTitle title={t('players.title')} />
      {guestNames.map((name, index) => (
        <GuestRow
          key={index}
          name={name}
          onRemove={() => onChange(guestNames.filter((_, otherIndex) => otherIndex !== index))}
        />
      ))}
      {guestNames.length + 1 < MAX_PLAYERS && (
        <Button
          compact
          variant="secondary"
          icon="person-add-outline"
          label={t('players.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <GuestNameDialog
          onSubmit={(name) => {
            onChange([...guestNames, name]);
            setIsAdding(false);
          }}
          onCancel={() => setIsAdding(false)}
        />
      )}
    </Column>
  );
}
