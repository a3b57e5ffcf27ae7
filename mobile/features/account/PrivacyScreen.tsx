import { Header, Screen, ScreenScroll } from '@/components/ui';
import { SupportRow } from '@/features/support';
import { useTranslation } from '@/lib/i18n';

import { PrivacyNotice } from './PrivacyNotice';

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen header={<Header title={t('legal.privacyTitle')} />}>
      <ScreenScroll>
        <PrivacyNotice />
        <SupportRow />
      </ScreenScroll>
    </Screen>
  );
}
