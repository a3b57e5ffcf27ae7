import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner, Icon, ListRow, Sheet } from '@/components/ui';
import { useUnsentChangeCount } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

import { useExportData } from './queries';

const EXPORTS = [
  { name: 'rounds', icon: 'grid-outline' },
  { name: 'shots', icon: 'locate-outline' },
] as const;

function ExportOptions() {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const hasUnsentChanges = useUnsentChangeCount() > 0;
  const { mutate, isPending, isError, variables: requestedName } = useExportData();
  return (
    <>
      {EXPORTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`export.${name}.title`)}
          subtitle={t(`export.${name}.subtitle`)}
          trailing={
            isPending && requestedName === name ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <Icon name="share-outline" color="textSecondary" />
            )
          }
          onPress={() => !isPending && mutate(name)}
        />
      ))}
      {hasUnsentChanges && <Banner tone="warning" message={t('export.unsent')} />}
      {isError && <Banner tone="danger" message={t('export.failed')} />}
    </>
  );
}

export function ExportRow() {
  const { t } = useTranslation('account');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon="share-outline" title={t('export.title')} onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title={t('export.title')}
        subtitle={t('export.subtitle')}
        onClose={() => setIsOpen(false)}
      >
        <ExportOptions />
      </Sheet>
    </>
  );
}
