import { Screen, TabHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export function HomeScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.home')} />}>{null}</Screen>;
}
