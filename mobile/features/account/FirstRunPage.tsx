import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BrandMark, Column, Screen, ScreenScroll, Text } from '@/components/ui';
import { sizes, spacing } from '@/lib/theme';

interface FirstRunPageProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function FirstRunPage({ title, message, footer, children }: FirstRunPageProps) {
  return (
    <Screen footer={footer}>
      <ScreenScroll contentContainerStyle={styles.content}>
        <Column gap="sm">
          <BrandMark size={sizes.thumbnail} />
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        {children}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl, paddingTop: spacing.xl } });
