import { StyleSheet } from 'react-native';

import { IconButton, ListRow, Row } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

interface GuestRowProps {
  name: string;
  onRename?: () => void;
  onRemove: () => void;
}

export function GuestRow({ name, onRename, onRemove }: GuestRowProps) {
  const { t } = useTranslation('scoring');
  const buttons = (
    <Row style={styles.buttons}>
      {onRename && (
        <IconButton
          icon="pencil"
          variant="plain"
          color="textSecondary"
          label={t('players.renameLabel', { name })}
          onPress={onRename}
        />
      )}
      <IconButton
        icon="close"
        variant="plain"
        color="textSecondary"
        label={t('players.removeLabel', { name })}
        onPress={onRemove}
      />
    </Row>
  );
  return <ListRow icon="person-outline" title={name} trailing={buttons} />;
}

const styles = StyleSheet.create({
  buttons: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
