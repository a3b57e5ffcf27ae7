import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, showToast } from '@/components/ui';
import { useRoundsState, type Round } from '@/features/rounds';
import { useCurrentUser } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { InviteSheet } from './InviteSheet';
import { reserveCode } from './reserved-code';

/** The round must be started with the code from `takeReservedCode`. */
export function InviteBeforeStartButton({ course }: { course: { id: string; name: string } }) {
  const { t } = useTranslation('invitations');
  const user = useCurrentUser();
  const reservation = useMutation({
    mutationFn: () => reserveCode(user.id, course.id),
    onError: () => showToast({ tone: 'danger', message: t('share.failed') }),
  });
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="paper-plane-outline"
        label={t('share.action')}
        style={styles.button}
        onPress={() => reservation.mutate()}
      />
      {reservation.isSuccess && (
        <InviteSheet
          code={reservation.data}
          courseName={course.name}
          notice={t('share.beforeStart')}
          onClose={reservation.reset}
        />
      )}
    </>
  );
}

/** For a header. */
export function InviteToRoundButton({ round }: { round: Round }) {
  const { t } = useTranslation('invitations');
  const [isOpen, setIsOpen] = useState(false);
  const isStartUnsent = useRoundsState(({ entries }) =>
    entries.some(({ write }) => write.kind === 'start' && write.roundId === round.id),
  );
  if (!round.inviteCode) return null;
  return (
    <>
      <Button
        compact
        limitsFontScale
        variant="secondary"
        label={t('share.shortAction')}
        accessibilityLabel={t('share.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <InviteSheet
          code={round.inviteCode}
          courseName={round.courseName}
          notice={isStartUnsent ? t('share.unsent') : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
