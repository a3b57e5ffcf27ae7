import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { Icon, Text, Touchable } from '@/components/ui';
import { useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { createStyles, radii, sizes, spacing } from '@/lib/theme';

import { useRefusedChangeCount, useUnsentChangeCount } from './hooks';

/** With a good signal a change is sent sooner, so the status does not flash on every tap. */
const SHOW_DELAY_MS = 2000;

export function openUnsentChanges(): void {
  router.navigate('/unsent-changes');
}

/** How many changes the server does not have yet. Renders nothing when there are none. */
export function SyncStatus() {
  const unsentCount = useUnsentChangeCount();
  return unsentCount > 0 ? <UnsentChangesButton unsentCount={unsentCount} /> : null;
}

function UnsentChangesButton({ unsentCount }: { unsentCount: number }) {
  const styles = useStyles();
  const { t } = useTranslation('rounds');
  const refusedCount = useRefusedChangeCount();
  const isOnline = useIsOnline();
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const hasRefusal = refusedCount > 0;
  if (isOnline && !isDelayed && !hasRefusal) return null;
  const label = hasRefusal
    ? t('refused', { count: refusedCount })
    : t('waiting', { count: unsentCount });
  return (
    <Touchable label={label} aria-live="polite" onPress={openUnsentChanges} style={styles.button}>
      <Icon
        name={hasRefusal ? 'alert-circle' : 'cloud-upload-outline'}
        size="iconSmall"
        color={hasRefusal ? 'danger' : 'warning'}
      />
      <Text variant="smallStrong" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size="iconSmall" color="textTertiary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
}));
