import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'flag',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps) {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="md"
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[`${tone}Fill`], borderColor: colors[tone] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <Column fill gap="xxs">
        {title ? <Text variant="subheading">{title}</Text> : null}
        <Text variant="caption">{message}</Text>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="subheading" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.md, borderWidth: sizes.border },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', marginBottom: -spacing.sm },
});
