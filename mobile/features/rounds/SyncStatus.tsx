import { router } from 'expo-router';

import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, createStyles, radii, sizes, spacing } from '@/lib/theme';
import { useHasElapsed } from '@/lib/use-has-elapsed';

import { useRefusedChangeCount, useUnsentChangeCount } from './hooks';

/** With a good signal a change is sent sooner, so the status does not flash on every tap. */
const SHOW_DELAY_MS = 2000;

export function openUnsentChanges(): void {
  router.navigate('/unsent-changes');
}

interface SyncStatusProps {
  isIconOnly?: boolean;
}

/** How many changes the server does not have yet. Renders nothing when there are none. */
export function SyncStatus(props: SyncStatusProps) {
  const unsentCount = useUnsentChangeCount();
  return unsentCount > 0 ? <UnsentChangesButton unsentCount={unsentCount} {...props} /> : null;
}

function UnsentChangesButton({
  unsentCount,
  isIconOnly,
}: SyncStatusProps & { unsentCount: number }) {
  const styles = useStyles();
  const { t } = useTranslation('rounds');
  const refusedCount = useRefusedChangeCount();
  const isOnline = useIsOnline();
  const hasDelayElapsed = useHasElapsed(SHOW_DELAY_MS);

  const hasRefusal = refusedCount > 0;
  if (isOnline && !hasDelayElapsed && !hasRefusal) return null;
  const label = hasRefusal
    ? t('refused', { count: refusedCount })
    : t('waiting', { count: unsentCount });
  const icon = hasRefusal ? 'alert-circle' : 'cloud-upload-outline';
  const color = hasRefusal ? 'danger' : 'warning';
  if (isIconOnly) {
    return <IconButton icon={icon} color={color} label={label} onPress={openUnsentChanges} />;
  }
  return (
    <Touchable label={label} aria-live="polite" onPress={openUnsentChanges} style={styles.button}>
      <Icon name={icon} size="iconSmall" color={color} />
      <Text variant="smallStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size="iconSmall" color="textTertiary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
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
