import { router } from 'expo-router';
import { useState } from 'react';

import {
  Banner,
  Button,
  CachedNotice,
  Column,
  ErrorState,
  Header,
  Row,
  Screen,
  ScreenScroll,
  SkeletonList,
  Text,
} from '@/components/ui';
import { getErrorMessage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ProductId } from '@/lib/services';
import { sizes } from '@/lib/theme';
import { useNow } from '@/lib/use-now';
import { useWatchStatus } from '@/lib/use-watch-status';

import { Benefits } from './Benefits';
import { BuyButton, getWatchWarning } from './BuyButton';
import { findValidPass } from './coverage';
import { usePasses, useProducts } from './hooks';
import { OutcomeBanner } from './OutcomeBanner';
import { PassStatusCard } from './PassStatusCard';
import { PlanChoice } from './PlanChoice';
import { useCheckout } from './use-checkout';
import { WatchIllustration } from './WatchIllustration';

export function PassesScreen() {
  const { t } = useTranslation('passes');
  const { status, updatedAtMs, query } = usePasses();
  const products = useProducts();
  const checkout = useCheckout(status);
  const nowMs = useNow();
  const [chosenId, setChosenId] = useState<ProductId>('watch_pass_annual');
  const header = <Header title={t('title')} />;

  if (!status && query.isError) {
    return (
      <Screen header={header}>
        <ScreenScroll>
          <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
        </ScreenScroll>
      </Screen>
    );
  }

  // A second annual pass would run from its purchase, and so waste the days left on the first.
  const isSelling = status !== null && findValidPass(status, nowMs)?.type !== 'annual';
  const plans = products.data ?? [];
  const product = plans.find(({ id }) => id === chosenId) ?? plans[0];
  const footer = isSelling && product && (
    <BuyButton
      product={product}
      loading={checkout.runningAction === product.id}
      disabled={checkout.isPurchaseBlocked}
      onBuy={() => checkout.run(product.id)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenScroll
        // Returns to the top, where a new outcome is shown.
        key={checkout.outcome?.kind ?? checkout.error?.name}
        onRefresh={() => Promise.all([query.refetch(), products.refetch()])}
      >
        {checkout.outcome && <OutcomeBanner outcome={checkout.outcome} />}
        {checkout.error && <Banner tone="danger" message={getErrorMessage(checkout.error)} />}
        <Hero />
        {query.isError && <CachedNotice updatedAt={updatedAtMs} />}
        {status ? (
          <PassStatusCard status={status} />
        ) : (
          <SkeletonList count={2} height={sizes.emblem} />
        )}
        {isSelling && <WatchWarning />}
        {isSelling && <PlanChoice selected={product} onSelect={setChosenId} />}
        <Benefits />
        <Button
          variant="text"
          label={t('restore')}
          loading={checkout.runningAction === 'restore'}
          disabled={checkout.isRunning}
          onPress={() => checkout.run('restore')}
        />
        <Text variant="small" color="textTertiary" align="center">
          {t('terms')}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}

function Hero() {
  const { t } = useTranslation('passes');
  return (
    <Row gap="lg">
      <WatchIllustration />
      <Column fill gap="xs">
        <Text variant="heading">{t('headline')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('tagline')}
        </Text>
      </Column>
    </Row>
  );
}

function WatchWarning() {
  const { t } = useTranslation('passes');
  const { data, isPending } = useWatchStatus();
  const warning = getWatchWarning(data);
  if (isPending || !warning) return null;
  const setUpAction = { label: t('setUpWatch'), onPress: () => router.navigate('/watch') };
  return (
    <Banner
      tone="warning"
      icon="watch-outline"
      title={t(`warnings.${warning}.title`)}
      message={t(`warnings.${warning}.message`)}
      action={warning === 'notPaired' ? setUpAction : undefined}
    />
  );
}
