import { parseISO } from 'date-fns/parseISO';

import { Row, Text, Touchable } from '@/components/ui';
import { joinDetails, MISSING_VALUE, useFormat, useTranslation } from '@/lib/i18n';
import { createStyles, radii, spacing } from '@/lib/theme';

import { ConditionIcon } from './ConditionIcon';
import { formatTemperature, type WeatherDay } from './forecast';

// Seven columns leave little room for larger text. The hourly rows scale further.
const CELL_TEXT = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.1 };

interface DayStripProps {
  days: WeatherDay[];
  /** The course-local date, as `yyyy-MM-dd`. */
  today: string;
  selectedDate?: string;
  onSelect: (date: string) => void;
}

export function DayStrip({ days, today, selectedDate, onSelect }: DayStripProps) {
  const styles = useStyles();
  const { t } = useTranslation('weather');
  const { formatDate } = useFormat();
  return (
    <Row>
      {days.map(({ date, condition, maxTempC, minTempC, rainPct }) => {
        const [high, low] = [formatTemperature(maxTempC), formatTemperature(minTempC)];
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role={selectedDate ? 'radio' : 'button'}
            aria-checked={selectedDate ? isSelected : undefined}
            label={joinDetails(
              formatDate(parseISO(date), 'weekdayDate'),
              condition && t(`conditions.${condition}`),
              t('temperatureRange', { high, low }),
              rainPct !== null && t('rainChance', { percent: rainPct }),
            )}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="small" color={isSelected ? 'accent' : 'textSecondary'} {...CELL_TEXT}>
              {date === today ? t('today') : formatDate(parseISO(date), 'weekday')}
            </Text>
            <ConditionIcon condition={condition} />
            <Text variant="numeralSmall" {...CELL_TEXT}>
              {high}
            </Text>
            <Text variant="small" color="textSecondary" {...CELL_TEXT}>
              {low}
            </Text>
            <Text variant="small" color="info" {...CELL_TEXT}>
              {rainPct === null ? MISSING_VALUE : `${rainPct}%`}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.accentFill },
}));
