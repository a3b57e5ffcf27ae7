import { useState } from 'react';

import { Button, Chip, ChipGroup, Row } from '@/components/ui';
import { useClubNames } from '@/features/clubs';
import { HolePicker, listRoundHoleGroups } from '@/features/hole-map';
import type { Round } from '@/features/rounds';
import { useDistanceFormat } from '@/features/settings';
import { joinDetails, useTranslation } from '@/lib/i18n';

import { ShotClubPicker } from './ShotClubPicker';
import type { ShotEditor } from './use-shot-editor';

interface EditorControlsProps {
  round: Round;
  editor: ShotEditor;
  /** Absent on a hole without a map, where no position can be chosen. */
  onAdd?: () => void;
}

export function EditorControls({ round, editor, onAdd }: EditorControlsProps) {
  const { t } = useTranslation(['shots', 'common']);
  const { formatDistance } = useDistanceFormat();
  const { getShortClubName } = useClubNames();
  const [openSheet, setOpenSheet] = useState<'club' | 'hole' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { shots, selectedShot } = editor;
  if (!selectedShot) return onAdd && <Button icon="add" label={t('addTeeShot')} onPress={onAdd} />;

  const buttonProps = { fill: true, stacked: true, variant: 'secondary' } as const;
  return (
    <>
      <ChipGroup label={t('title')} selectedIndex={selectedShot.seq - 1}>
        {shots.map(({ id, seq, club, distanceM }) => (
          <Chip
            key={id}
            label={joinDetails(
              t('shot', { number: seq }),
              club && getShortClubName(club),
              distanceM === null ? null : formatDistance(distanceM),
            )}
            selected={id === selectedShot.id}
            onPress={() => editor.selectShot(id)}
          />
        ))}
      </ChipGroup>
      <Row gap="sm" align="stretch">
        {onAdd && (
          <Button
            {...buttonProps}
            icon="add"
            label={t('editor.add')}
            accessibilityLabel={t('editor.addAfter', { number: selectedShot.seq })}
            onPress={onAdd}
          />
        )}
        <Button
          {...buttonProps}
          icon="golf-outline"
          label={t('club')}
          onPress={() => setOpenSheet('club')}
        />
        <Button
          {...buttonProps}
          icon="swap-horizontal"
          label={t('editor.hole')}
          accessibilityLabel={t('editor.reassign')}
          onPress={() => setOpenSheet('hole')}
        />
        <Button
          {...buttonProps}
          variant="danger"
          icon="trash-outline"
          label={t('common:delete')}
          onPress={editor.removeShot}
        />
      </Row>
      {openSheet === 'club' && (
        <ShotClubPicker roundId={round.id} shot={selectedShot} onClose={closeSheet} />
      )}
      <HolePicker
        visible={openSheet === 'hole'}
        title={t('editor.reassign')}
        groups={listRoundHoleGroups(round)}
        value={selectedShot.hole}
        onChange={editor.reassignShot}
        onClose={closeSheet}
      />
    </>
  );
}
