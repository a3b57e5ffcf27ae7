import { Banner, Column, Row, SectionTitle, SkeletonList } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ProductId, StoreProduct } from '@/lib/services';
import { sizes } from '@/lib/theme';

import { useProducts } from './hooks';
import { PASS_TYPES, PlanCard } from './PlanCard';

interface PlanChoiceProps {
  selected: StoreProduct | undefined;
  onSelect: (productId: ProductId) => void;
}

export function PlanChoice({ selected, onSelect }: PlanChoiceProps) {
  const { t } = useTranslation(['passes', 'common']);
  const { data = [], isPending, refetch } = useProducts();
  const sortedProducts = Object.keys(PASS_TYPES).flatMap((id) =>
    data.filter((item) => item.id === id),
  );
  return (
    <Column>
      <SectionTitle title={t('choosePlan')} />
      {isPending && <SkeletonList count={1} height={sizes.watchFace} />}
      {!isPending && data.length === 0 && (
        <Banner
          tone="danger"
          message={t('pricesUnavailable')}
          action={{ label: t('common:retry'), onPress: () => void refetch() }}
        />
      )}
      {data.length > 0 && (
        <Row wrap gap="md" align="stretch" role="radiogroup" aria-label={t('choosePlan')}>
          {sortedProducts.map((product) => (
            <PlanCard
              key={product.id}
              product={product}
              isSelected={product.id === selected?.id}
              onPress={() => onSelect(product.id)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
