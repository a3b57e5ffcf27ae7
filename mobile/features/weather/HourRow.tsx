import { Icon, Row, Text } from '@/components/ui';
import { getLocalTime, joinDetails, MISSING_VALUE, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, createStyles, sizes } from '@/lib/theme';

import { ConditionIcon } from './ConditionIcon';
import { formatTemperature, getCompassPoint, type WeatherSlot } from './forecast';
import { WindArrow } from './WindArrow';

const FIRST_DAYLIGHT_HOUR = 6;
const LAST_DAYLIGHT_HOUR = 18;
const CELL_TEXT = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

export function HourRow({ slot, timeZone }: { slot: WeatherSlot; timeZone: string }) {
  const styles = useStyles();
  const { t } = useTranslation('weather');
  const { time, hour } = getLocalTime(slot.time, timeZone);
  const temperature = formatTemperature(slot.tempC);
  const wind = t('wind', {
    direction: t(`compass.${getCompassPoint(slot.windDirDeg)}`),
    speed: Math.round(slot.windMs),
  });
  const description = joinDetails(
    time,
    slot.condition && t(`conditions.${slot.condition}`),
    temperature,
    wind,
    slot.rainPct !== null && t('rainChance', { percent: slot.rainPct }),
  );
  return (
    <Row accessible role="listitem" aria-label={description} gap="sm" style={styles.row}>
      <Text variant="captionStrong" color="textSecondary" style={styles.cell} {...CELL_TEXT}>
        {time}
      </Text>
      <ConditionIcon
        condition={slot.condition}
        isNight={hour < FIRST_DAYLIGHT_HOUR || hour > LAST_DAYLIGHT_HOUR}
      />
      <Text variant="numeralSmall" style={styles.cell} {...CELL_TEXT}>
        {temperature}
      </Text>
      <Row gap="xs" style={styles.windCell}>
        <WindArrow fromDeg={slot.windDirDeg} />
        <Text variant="caption" style={styles.cell} {...CELL_TEXT}>
          {wind}
        </Text>
      </Row>
      <Row fill gap="xxs" justify="flex-end">
        <Icon name="water" size="iconSmall" color={slot.rainPct ? 'info' : 'textTertiary'} />
        <Text variant="caption" color={slot.rainPct ? 'info' : 'textTertiary'} {...CELL_TEXT}>
          {slot.rainPct === null ? MISSING_VALUE : `${slot.rainPct}%`}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    borderTopColor: colors.border,
    borderTopWidth: sizes.border,
  },
  cell: { flex: 1 },
  windCell: { flex: 2.3 },
}));
