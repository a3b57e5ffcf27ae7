import { useState, type ReactNode } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing, useTheme } from '@/lib/theme';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Lets imagery extend under the status bar. */
  edgeToEdge?: boolean;
}

/** The page frame. Its child is usually a `ScreenScroll` or a `ScreenList`. */
export function Screen({ children, header, footer, edgeToEdge }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.body, !edgeToEdge && { paddingTop: insets.top }]}>
        {header}
        {children}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface RefreshProps {
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

function useScrollProps({ onRefresh, contentContainerStyle }: RefreshProps & ScrollViewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      { paddingBottom: insets.bottom + spacing.xl },
      contentContainerStyle,
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
  } satisfies ScrollViewProps;
}

/** Scrolling content inside the page gutter, with 12 points between children. */
export function ScreenScroll({ onRefresh, ...props }: RefreshProps & ScrollViewProps) {
  const { contentContainerStyle } = props;
  return <ScrollView {...props} {...useScrollProps({ onRefresh, contentContainerStyle })} />;
}

/** A virtualised list with the same padding and spacing as `ScreenScroll`. */
export function ScreenList<Item>({
  onRefresh,
  ...props
}: RefreshProps & Omit<FlatListProps<Item>, 'onRefresh'>) {
  const { contentContainerStyle } = props;
  return (
    <FlatList
      keyboardDismissMode="on-drag"
      {...props}
      {...useScrollProps({ onRefresh, contentContainerStyle })}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: sizes.border,
  },
}));
