import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button, Column, Dialog, ListRow, SectionTitle } from '@/components/ui';
import {
  MAX_PLAYERS,
  removeGuest,
  saveGuest,
  usePlayerName,
  useRoundAction,
  type Round,
} from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';

import { GuestNameSheet } from './GuestNameSheet';
import { GuestRow } from './GuestRow';

type GuestDialog =
  | { kind: 'name'; guestId: string; name?: string }
  | { kind: 'remove'; guestId: string; name: string };

export function PlayersSection({ round }: { round: Round }) {
  const { t } = useTranslation('scoring');
  const getPlayerName = usePlayerName();
  const [dialog, setDialog] = useState<GuestDialog | null>(null);
  const closeDialog = () => setDialog(null);
  const save = useRoundAction(closeDialog);

  return (
    <Column gap="sm">
      <SectionTitle title={t('players.title')} />
      {round.players.map((player) => {
        const name = getPlayerName(round, player);
        return round.isOwner && player.isGuest ? (
          <GuestRow
            key={player.id}
            name={name}
            onRename={() => setDialog({ kind: 'name', guestId: player.id, name })}
            onRemove={() => setDialog({ kind: 'remove', guestId: player.id, name })}
          />
        ) : (
          <ListRow key={player.id} icon="person" title={name} />
        );
      })}
      {round.isOwner && round.players.length < MAX_PLAYERS && (
        <Button
          compact
          variant="secondary"
          icon="person-add-outline"
          label={t('players.add')}
          onPress={() => setDialog({ kind: 'name', guestId: randomUUID() })}
        />
      )}
      {dialog?.kind === 'name' && (
        <GuestNameSheet
          initialName={dialog.name}
          error={save.errorMessage}
          onSubmit={(name) => save.run(() => saveGuest(round.id, name, dialog.guestId))}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'remove' && (
        <Dialog
          visible
          destructive
          title={t('players.removeTitle', { name: dialog.name })}
          message={t('players.removeMessage')}
          confirmLabel={t('players.remove')}
          error={save.errorMessage}
          onConfirm={() => save.run(() => removeGuest(round.id, dialog.guestId))}
          onCancel={closeDialog}
        />
      )}
    </Column>
  );
}
