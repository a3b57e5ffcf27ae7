import { useState } from 'react';

import { Button, Dialog } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { StoreProduct, WatchStatus } from '@/lib/services';
import { useWatchStatus } from '@/lib/use-watch-status';

import { PASS_TYPES } from './PlanCard';

/** Returns why this phone could not use a pass, or null. A failed check counts as no watch. */
export function getWatchWarning(
  status: WatchStatus | undefined,
): 'unsupported' | 'notPaired' | null {
  if (status === 'unsupported') return status;
  return status === 'notPaired' || status === undefined ? 'notPaired' : null;
}

interface BuyButtonProps {
  product: StoreProduct;
  loading: boolean;
  disabled: boolean;
  onBuy: () => void;
}

/** Without a paired Galaxy Watch, it asks before the store takes payment. */
export function BuyButton({ product, onBuy, ...props }: BuyButtonProps) {
  const { t } = useTranslation('passes');
  const warning = getWatchWarning(useWatchStatus().data);
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmPurchase = () => {
    setIsConfirming(false);
    onBuy();
  };
  return (
    <>
      <Button
        label={t(`plans.${PASS_TYPES[product.id]}.buy`, { price: product.displayPrice })}
        onPress={warning ? () => setIsConfirming(true) : onBuy}
        {...props}
      />
      {warning && (
        <Dialog
          visible={isConfirming}
          title={t(`warnings.${warning}.title`)}
          message={t(`warnings.${warning}.message`)}
          confirmLabel={t('buyAnyway')}
          onConfirm={confirmPurchase}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
