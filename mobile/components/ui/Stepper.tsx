import { StyleSheet } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={label} gap="xs">
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="numeral" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { minWidth: sizes.touchTarget },
});
