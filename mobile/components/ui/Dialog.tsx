import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { radii, sizes, spacing } from '@/lib/theme';

import { Button } from './Button';
import { Card } from './Card';
import { ErrorText } from './ErrorText';
import { Overlay } from './Overlay';
import { Column } from './Stack';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  loading?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
  children?: ReactNode;
}

export function Dialog(props: DialogProps) {
  const { t } = useTranslation();
  if (!props.visible) return null;
  return (
    <Overlay label={props.title} onClose={props.onCancel}>
      <Card style={styles.card}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {props.title}
          </Text>
          <Text color="textSecondary">{props.message}</Text>
          {props.children}
          {props.error ? <ErrorText message={props.error} /> : null}
        </ScrollView>
        <Column gap="sm">
          <Button
            limitsFontScale
            label={props.confirmLabel}
            variant={props.destructive ? 'danger' : 'primary'}
            loading={props.loading}
            onPress={props.onConfirm}
          />
          <Button
            limitsFontScale
            label={props.cancelLabel ?? t('cancel')}
            variant="neutral"
            onPress={props.onCancel}
          />
        </Column>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '88%',
    maxWidth: sizes.dialog,
    maxHeight: '85%',
    alignSelf: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.lg,
  },
  content: { gap: spacing.sm },
});
