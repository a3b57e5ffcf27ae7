import { Column, Icon, Row, SectionTitle, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

const BENEFITS = [
  { key: 'distances', icon: 'flag-outline' },
  { key: 'pins', icon: 'radio-outline' },
  { key: 'shots', icon: 'golf-outline' },
] as const;

export function Benefits() {
  const { t } = useTranslation('passes');
  return (
    <Column>
      <SectionTitle title={t('included')} />
      <Column gap="md">
        {BENEFITS.map(({ key, icon }) => (
          <Row key={key} gap="md" align="flex-start">
            <Icon name={icon} color="accent" />
            <Column fill gap="xxs">
              <Text variant="subheading">{t(`benefits.${key}.title`)}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`benefits.${key}.detail`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Column>
  );
}
