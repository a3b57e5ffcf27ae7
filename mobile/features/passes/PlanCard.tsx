import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ProductId, StoreProduct } from '@/lib/services';
import { COMPACT_FONT_SCALE, createStyles, radii, sizes, spacing } from '@/lib/theme';

import type { ActivatedPass } from './coverage';

export const PASS_TYPES: Record<ProductId, ActivatedPass['type']> = {
  watch_pass_annual: 'annual',
  watch_pass_day: 'day',
};

interface PlanCardProps {
  product: StoreProduct;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({ product, isSelected, onPress }: PlanCardProps) {
  const { t } = useTranslation('passes');
  const styles = useStyles();
  const name = t(`plans.${PASS_TYPES[product.id]}.name`);
  const period = t(`plans.${PASS_TYPES[product.id]}.period`);
  return (
    <Touchable
      role="radio"
      label={`${name}, ${product.displayPrice}, ${period}`}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Row justify="space-between" gap="xs">
        <Text variant="subheading" style={styles.name}>
          {name}
        </Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'textTertiary'}
        />
      </Row>
      <Text
        variant="sheetTitle"
        color={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {product.displayPrice}
      </Text>
      <Text variant="small" color="textSecondary">
        {period}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    flexBasis: sizes.planCard,
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.borderStrong,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  name: { flexShrink: 1 },
}));
