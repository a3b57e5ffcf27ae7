import { StyleSheet } from 'react-native';

import { openExternalUrl, Row, Text, Touchable } from '@/components/ui';
import { useFormat, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, spacing } from '@/lib/theme';
import { useNow } from '@/lib/use-now';

import type { CourseWeather } from './forecast';

/** The server refreshes a viewed course more often than this, so an older forecast is flagged. */
const STALE_AGE_MS = 12 * 3_600_000;
const TEXT_PROPS = { maxFontSizeMultiplier: COMPACT_FONT_SCALE };

/** The forecast's age, and the credit that its licence requires. */
export function WeatherCredit({ weather: { updatedAt, attribution } }: { weather: CourseWeather }) {
  const { t } = useTranslation('weather');
  const { formatAge } = useFormat();
  const nowMs = useNow();
  if (updatedAt === null) return null;
  const isStale = nowMs - Date.parse(updatedAt) > STALE_AGE_MS;
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text variant="small" color={isStale ? 'warning' : 'textTertiary'} {...TEXT_PROPS}>
        {t('updated', { age: formatAge(updatedAt, nowMs) })}
      </Text>
      <Touchable
        role="link"
        label={attribution.name}
        hitSlop={spacing.lg}
        onPress={() => openExternalUrl(attribution.url)}
      >
        <Text variant="small" color="textTertiary" {...TEXT_PROPS}>
          {attribution.name}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.md } });
