import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, spacing } from '@/lib/theme';

const SHORTCUTS = [
  { key: 'favourites', icon: 'heart', href: '/favourites' },
  { key: 'reviews', icon: 'star', href: '/my-reviews' },
  { key: 'downloads', icon: 'cloud-download', href: '/downloads' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation('account');
  return (
    <Row gap="sm" align="stretch">
      {SHORTCUTS.map(({ key, icon, href }) => (
        <Card
          key={key}
          label={t(`menu.${key}`)}
          style={styles.tile}
          onPress={() => router.push(href)}
        >
          <Icon name={icon} size="iconLarge" color="accent" />
          <Text
            variant="smallStrong"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {t(`menu.${key}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  label: { alignSelf: 'stretch' },
});
