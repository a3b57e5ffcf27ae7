import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useServices } from '@/lib/services';

import { FeatureList } from './FeatureList';
import { FirstRunPage } from './FirstRunPage';

const USES = [
  { key: 'distances', icon: 'flag' },
  { key: 'nearby', icon: 'navigate' },
  { key: 'privacy', icon: 'lock-closed' },
] as const;

/** Has no skip button: App Review requires the explanation to lead to the system prompt. */
export function LocationStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation('account');
  const { locationProvider } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => locationProvider.requestPermission(),
    onSettled: onDone,
  });
  return (
    <FirstRunPage
      title={t('firstRun.locationTitle')}
      message={t('firstRun.locationMessage')}
      footer={<Button label={t('firstRun.next')} loading={isPending} onPress={() => mutate()} />}
    >
      <FeatureList
        items={USES.map(({ key, icon }) => ({
          icon,
          title: t(`firstRun.${key}.title`),
          message: t(`firstRun.${key}.message`),
        }))}
      />
    </FirstRunPage>
  );
}
