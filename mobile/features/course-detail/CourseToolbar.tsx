import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, IconButton, Row, Text } from '@/components/ui';
import { useFavourite, type CourseDetail } from '@/features/courses';
import { useTranslation } from '@/lib/i18n';
import { createStyles, sizes, spacing, ThemeProvider, useTheme } from '@/lib/theme';

interface CourseToolbarProps {
  course: CourseDetail;
  /** False while the toolbar floats on the course image. */
  isSolid: boolean;
}

export function CourseToolbar({ course, isSolid }: CourseToolbarProps) {
  const styles = useStyles();
  const { mode } = useTheme();
  const { t } = useTranslation('courseDetail');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isFavourite, toggleFavourite } = useFavourite(course.id);
  return (
    <Row
      gap="md"
      justify="space-between"
      pointerEvents="box-none"
      style={[styles.toolbar, isSolid && styles.solid, { paddingTop: insets.top + spacing.md }]}
    >
      {isFocused && !isSolid && <StatusBar style="light" />}
      <ThemeProvider mode={isSolid ? mode : 'dark'}>
        <BackButton />
        {isSolid && (
          <Text aria-hidden variant="heading" numberOfLines={1} style={styles.title}>
            {course.name}
          </Text>
        )}
        <IconButton
          icon={isFavourite ? 'heart' : 'heart-outline'}
          color={isFavourite ? 'accent' : 'text'}
          label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
          onPress={toggleFavourite}
        />
      </ThemeProvider>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  solid: {
    backgroundColor: colors.background,
    borderBottomColor: colors.border,
    borderBottomWidth: sizes.border,
  },
  title: { flex: 1 },
}));
