import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, sizes, spacing } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A header does not scroll, so at the full scale it would take a third of a small screen. */
const TEXT_PROPS = { maxFontSizeMultiplier: COMPACT_FONT_SCALE };

/** Returns to the previous screen, or to Home when a link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }) {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('back')} onPress={onPress} />;
}

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Controls at the right. */
  actions?: ReactNode;
}

/** The header of a stack screen, with a back button. */
export function Header({
  title,
  subtitle,
  actions,
  onBack,
}: HeaderProps & { onBack?: () => void }) {
  return (
    <Row gap="md" style={styles.header}>
      <BackButton onPress={onBack} />
      <Column fill>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={1} {...TEXT_PROPS}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2} {...TEXT_PROPS}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

/** The header of a tab screen: a large title, with `subtitle` above it. */
export function TabHeader({ title, subtitle, actions }: HeaderProps) {
  return (
    // Wide actions move below the title. A subtitle is truncated instead.
    <Row wrap={!subtitle} gap="md" style={styles.header}>
      <Column style={styles.tabTitle}>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1} {...TEXT_PROPS}>
            {subtitle}
          </Text>
        ) : null}
        <Text role="heading" variant="title" {...TEXT_PROPS}>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control + 2 * spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
});
