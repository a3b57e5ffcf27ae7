import { StyleSheet } from 'react-native';

import { Icon, Row, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

const RATINGS = [1, 2, 3, 4, 5] as const;

/** Shows `rating` to the nearest half star. */
export function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation('reviews');
  const roundedRating = Math.round(rating * 2) / 2;
  return (
    <Row accessible role="img" aria-label={t('starCount', { count: roundedRating })} gap="xxs">
      {RATINGS.map((star) => {
        const partialName = star - 0.5 === roundedRating ? 'star-half' : 'star-outline';
        const name = star <= roundedRating ? 'star' : partialName;
        return <Icon key={star} name={name} size="iconSmall" color="accent" />;
      })}
    </Row>
  );
}

interface StarInputProps {
  value: number | null;
  onChange: (rating: number) => void;
}

export function StarInput({ value, onChange }: StarInputProps) {
  const { t } = useTranslation('reviews');
  return (
    <Row role="radiogroup" aria-label={t('form.rating')} justify="center">
      {RATINGS.map((star) => {
        const isFilled = value !== null && star <= value;
        return (
          <Touchable
            key={star}
            role="radio"
            label={t('starCount', { count: star })}
            aria-checked={star === value}
            onPress={() => onChange(star)}
            style={styles.star}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size="iconHero"
              color={isFilled ? 'accent' : 'textTertiary'}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
