import { useFocusEffect } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useTranslation } from '@/lib/i18n';
import { createStyles, radii, sizes, spacing } from '@/lib/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
// Clears the tab bar and a footer with two rows of controls.
const BOTTOM_OFFSET = 2 * sizes.button + spacing.xxl + spacing.sm;

interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create(() => ({
  toast: null as Toast | null,
  isKeyboardVisible: false,
  topRequestCount: 0,
}));

/** Shows a short message, replacing the current one. An open sheet or dialog covers it. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast, isKeyboardVisible: Keyboard.isVisible() });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

function requestTopPosition(): () => void {
  const changeCount = (step: number) =>
    useToastStore.setState((state) => ({ topRequestCount: state.topRequestCount + step }));
  changeCount(1);
  return () => changeCount(-1);
}

/** While the calling screen is focused, toasts cover its header instead of its content. */
export function useTopToasts(): void {
  useFocusEffect(requestTopPosition);
}

export function ToastHost() {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { toast, isKeyboardVisible, topRequestCount } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    const duration = toast.onUndo || toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(hideToast, duration);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, onUndo, action } = toast;
  const actions = [onUndo && { label: t('undo'), onPress: onUndo }, action].filter(
    (item) => !!item,
  );
  const isAtTop = isKeyboardVisible || topRequestCount > 0;
  const position = isAtTop
    ? { top: insets.top + spacing.sm, left: spacing.sm, right: spacing.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <Row
      role="status"
      gap="sm"
      pointerEvents={actions.length > 0 ? 'auto' : 'none'}
      style={[styles.toast, position]}
    >
      {tone && <Icon name={tone === 'danger' ? 'alert-circle' : 'checkmark-circle'} color={tone} />}
      <Text variant="captionStrong" style={styles.message}>
        {message}
      </Text>
      {actions.map(({ label, onPress }) => (
        <Button
          key={label}
          compact
          limitsFontScale
          variant="text"
          label={label}
          onPress={() => {
            hideToast();
            onPress();
          }}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.raised,
    borderColor: colors.accentBorder,
    borderWidth: sizes.border,
    borderRadius: radii.md,
    boxShadow: [
      { offsetX: 0, offsetY: spacing.xs, blurRadius: spacing.lg, color: colors.backdrop },
    ],
  },
  message: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
}));
