import { View } from 'react-native';

import { Button, Column, Icon, Row, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { createStyles, radii, sizes, spacing } from '@/lib/theme';

interface SetupStepProps {
  number: number;
  title: string;
  detail: string;
  isDone: boolean;
  action?: { label: string; onPress: () => void };
}

export function SetupStep({ number, title, detail, isDone, action }: SetupStepProps) {
  const { t } = useTranslation('watch');
  const styles = useStyles();
  return (
    <Row gap="md" align="flex-start">
      <View
        accessible
        role="img"
        aria-label={t(isDone ? 'stepDone' : 'step', { number })}
        style={[styles.marker, isDone && styles.doneMarker]}
      >
        {isDone ? (
          <Icon name="checkmark" size="iconSmall" color="onAccent" />
        ) : (
          <Text variant="numeralTiny" color="accent" allowFontScaling={false}>
            {number}
          </Text>
        )}
      </View>
      <Column fill gap="xs">
        <Text variant="bodyStrong">{title}</Text>
        {!isDone && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
        {!isDone && action && (
          <Button compact variant="secondary" style={styles.action} {...action} />
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.accent,
  },
  doneMarker: { backgroundColor: colors.accent },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs, paddingHorizontal: spacing.lg },
}));
