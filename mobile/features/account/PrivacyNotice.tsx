import { useState } from 'react';

import { Button, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { FeatureList } from './FeatureList';

const TOPICS = [
  { key: 'stored', icon: 'server-outline' },
  { key: 'location', icon: 'navigate-outline' },
  { key: 'visibility', icon: 'people-outline' },
  { key: 'providers', icon: 'business-outline' },
  { key: 'control', icon: 'key-outline' },
] as const;

export function PrivacyNotice() {
  const { t } = useTranslation('account');
  return (
    <>
      <Text color="textSecondary">{t('legal.privacyIntroduction')}</Text>
      <FeatureList
        items={TOPICS.map(({ key, icon }) => ({
          icon,
          title: t(`legal.${key}.title`),
          message: t(`legal.${key}.message`),
        }))}
      />
    </>
  );
}

/** Shows the notice in a sheet, because no route is available before sign-in. */
export function PrivacyNoticeButton() {
  const { t } = useTranslation('account');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('legal.privacyTitle');
  return (
    <>
      <Button compact variant="text" label={title} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <PrivacyNotice />
      </Sheet>
    </>
  );
}
