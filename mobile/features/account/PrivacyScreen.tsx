import { Header, Screen, ScreenScroll, Text } from '@/components/ui';
import { SupportRow } from '@/features/support';
import { useTranslation } from '@/lib/i18n';

import { FeatureList } from './FeatureList';

const TOPICS = [
  { key: 'stored', icon: 'server-outline' },
  { key: 'location', icon: 'navigate-outline' },
  { key: 'visibility', icon: 'people-outline' },
  { key: 'providers', icon: 'business-outline' },
  { key: 'control', icon: 'key-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen header={<Header title={t('legal.privacyTitle')} />}>
      <ScreenScroll>
        <Text color="textSecondary">{t('legal.privacyIntroduction')}</Text>
        <FeatureList
          items={TOPICS.map(({ key, icon }) => ({
            icon,
            title: t(`legal.${key}.title`),
            message: t(`legal.${key}.message`),
          }))}
        />
        <SupportRow />
      </ScreenScroll>
    </Screen>
  );
}
