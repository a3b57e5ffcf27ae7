import { StyleSheet } from 'react-native';

import { MISSING_VALUE, useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number | null;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** The value that the first press sets when `value` is null. Defaults to `min`. */
  initialValue?: number;
}

export function Stepper({ label, value, min, max, onChange, initialValue = min }: StepperProps) {
  const { t } = useTranslation();
  const changeBy = (step: number) => onChange(value === null ? initialValue : value + step);
  return (
    <Row role="group" aria-label={label} gap="xs">
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={t('decrease', { label })}
        disabled={value !== null && value <= min}
        onPress={() => changeBy(-1)}
      />
      <Text variant="numeral" align="center" aria-live="polite" style={styles.value}>
        {value ?? MISSING_VALUE}
      </Text>
      <IconButton
        icon="add"
        label={t('increase', { label })}
        disabled={value !== null && value >= max}
        onPress={() => changeBy(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { minWidth: sizes.touchTarget },
});
