import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Column, Text } from '@/components/ui';
import { getLocalTime, joinDetails, useFormat, useTranslation } from '@/lib/i18n';
import { createStyles, radii, sizes, spacing } from '@/lib/theme';

import { FailedMessageActions } from './FailedMessageActions';
import type { SupportMessage } from './queries';
import type { UnsentMessage } from './use-outbox';

type ChatMessage = SupportMessage | UnsentMessage;

interface UnsentActions {
  onRetry: (message: UnsentMessage) => void;
  onDiscard: (message: UnsentMessage) => void;
}

function getDeliveryState(message: ChatMessage) {
  if ('status' in message) return message.status;
  if (message.sender === 'staff') return null;
  return message.readAt ? 'read' : 'sent';
}

function Bubble({ message, onRetry, onDiscard }: UnsentActions & { message: ChatMessage }) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const { formatTime } = useFormat();
  const state = getDeliveryState(message);
  const time = formatTime(message.createdAt);
  return (
    <Column gap="xs" align={state ? 'flex-end' : 'flex-start'}>
      <View
        style={[
          styles.bubble,
          state ? styles.own : styles.reply,
          state === 'failed' && styles.failed,
        ]}
      >
        <Text selectable>{message.text}</Text>
      </View>
      <Text variant="small" color={state === 'failed' ? 'danger' : 'textTertiary'}>
        {state ? joinDetails(time, t(`delivery.${state}`)) : joinDetails(t('staffName'), time)}
      </Text>
      {'status' in message && state === 'failed' && (
        <FailedMessageActions
          onRetry={() => onRetry(message)}
          onDiscard={() => onDiscard(message)}
        />
      )}
    </Column>
  );
}

function isFirstOfDay(message: ChatMessage, previousMessage: ChatMessage | undefined): boolean {
  const { day } = getLocalTime(message.createdAt);
  return !previousMessage || getLocalTime(previousMessage.createdAt).day !== day;
}

interface MessageListProps extends UnsentActions {
  /** Newest first. */
  messages: ChatMessage[];
  /** Shown below the newest message. */
  notice: ReactElement | null;
  onEndReached: () => void;
}

export function MessageList({ messages, notice, onEndReached, ...actions }: MessageListProps) {
  const styles = useStyles();
  const { formatDate } = useFormat();
  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Column gap="md">
          {isFirstOfDay(item, messages[index + 1]) && (
            <Text variant="label" color="textTertiary" align="center">
              {formatDate(item.createdAt, 'weekdayDate')}
            </Text>
          )}
          <Bubble message={item} {...actions} />
        </Column>
      )}
      ListHeaderComponent={notice}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
  },
  own: {
    backgroundColor: colors.accentFill,
    borderColor: colors.accentBorder,
    borderBottomRightRadius: radii.sm,
  },
  reply: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderBottomLeftRadius: radii.sm,
  },
  failed: { backgroundColor: colors.dangerFill, borderColor: colors.danger },
}));
