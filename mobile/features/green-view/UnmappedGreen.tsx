import { EmptyState, goBack, Header, Screen, ScreenScroll } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export function UnmappedGreen({ title }: { title: string }) {
  const { t } = useTranslation('green');
  return (
    <Screen header={<Header title={title} />}>
      <ScreenScroll>
        <EmptyState
          icon="golf-outline"
          title={t('unmappedTitle')}
          message={t('unmappedMessage')}
          action={{ label: t('backToHole'), onPress: goBack }}
        />
      </ScreenScroll>
    </Screen>
  );
}
