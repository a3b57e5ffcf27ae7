import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { sizes, spacing, useTheme } from '@/lib/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Secondary text at the right, such as the current value of a setting. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, value, leading, trailing, destructive, onPress } = props;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Card style={styles.row} label={label} onPress={onPress}>
      {leading}
      {icon && <Icon name={icon} color={destructive ? 'danger' : 'accent'} />}
      {/* A value that does not fit beside a lone title moves below it. */}
      <Row fill wrap={!subtitle} style={styles.texts}>
        <Column gap="xxs" style={styles.titles}>
          <Text variant="bodyStrong" color={destructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {value ? (
          <Text variant="caption" color="textSecondary" style={!!subtitle && styles.limitedValue}>
            {value}
          </Text>
        ) : null}
      </Row>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="textTertiary" />)}
    </Card>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      hitSlop={spacing.md}
      trackColor={{ false: colors.border, true: colors.accentBorder }}
      thumbColor={value ? colors.accent : colors.textSecondary}
      ios_backgroundColor={colors.border}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { columnGap: spacing.md },
  limitedValue: { maxWidth: '45%', textAlign: 'right' },
  titles: { flexGrow: 1, flexShrink: 1 },
});
