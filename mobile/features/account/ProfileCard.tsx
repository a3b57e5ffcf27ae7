import { useState } from 'react';
import { View } from 'react-native';

import { Card, Column, IconButton, Text } from '@/components/ui';
import { useCurrentUser } from '@/lib/api';
import { useFormat, useTranslation } from '@/lib/i18n';
import { createStyles, radii, sizes, spacing } from '@/lib/theme';

import { NameSheet } from './NameSheet';

export function ProfileCard() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { displayName, email, createdAt } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  const [initial] = displayName ?? '';
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="numeralLarge" color="accent" allowFontScaling={false}>
          {initial?.toUpperCase()}
        </Text>
      </View>
      <Column align="center" gap="xxs">
        <Text variant="heading" align="center">
          {displayName}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.email}
        >
          {email ?? t('profile.kakaoAccount')}
        </Text>
        <Text variant="small" color="textTertiary" align="center">
          {t('profile.memberSince', { date: formatDate(createdAt, 'month') })}
        </Text>
      </Column>
      <View style={styles.editButton}>
        <IconButton
          icon="pencil"
          variant="plain"
          color="accent"
          label={t('name.edit')}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, paddingVertical: spacing.gutter, borderRadius: radii.lg },
  avatar: {
    width: sizes.emblem,
    height: sizes.emblem,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.borderStrong,
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
  email: { maxWidth: '100%' },
  editButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
