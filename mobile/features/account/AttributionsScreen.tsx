import {
  Header,
  Icon,
  ListRow,
  openExternalUrl,
  Screen,
  ScreenScroll,
  Text,
} from '@/components/ui';
import { joinDetails, useTranslation } from '@/lib/i18n';

const SOURCES = [
  {
    name: '© OpenStreetMap contributors',
    use: 'maps',
    licence: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'Open-Meteo', use: 'weather', licence: 'CC BY 4.0', url: 'https://open-meteo.com' },
  { name: 'Inter', use: 'typeface', licence: 'OFL 1.1', url: 'https://github.com/rsms/inter' },
  {
    name: 'Fraunces',
    use: 'typeface',
    licence: 'OFL 1.1',
    url: 'https://github.com/undercasetype/Fraunces',
  },
  { name: 'Ionicons', use: 'icons', licence: 'MIT', url: 'https://ionic.io/ionicons' },
] as const;

export function AttributionsScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen header={<Header title={t('legal.attributionsTitle')} />}>
      <ScreenScroll>
        <Text color="textSecondary">{t('legal.attributionsIntroduction')}</Text>
        {SOURCES.map(({ name, use, licence, url }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={joinDetails(t(`legal.uses.${use}`), licence)}
            trailing={<Icon name="open-outline" color="textTertiary" />}
            onPress={() => openExternalUrl(url)}
          />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
