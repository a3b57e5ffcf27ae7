import { StyleSheet } from 'react-native';

import { Card, Column, Divider, Icon, Row, Text, type IconName } from '@/components/ui';
import { useDistanceFormat } from '@/features/settings';
import { formatTemperature } from '@/features/weather';
import { REFERENCE_TEMP_C } from '@/lib/golf/plays-like';
import { formatSigned } from '@/lib/golf/units';
import { MISSING_VALUE, useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import type { Advice } from './use-advice';

interface BreakdownRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  value: string;
}

function BreakdownRow({ icon, title, detail, value }: BreakdownRowProps) {
  return (
    <Row
      accessible
      role="group"
      aria-label={[title, value, detail].filter(Boolean).join(', ')}
      gap="md"
    >
      <Icon name={icon} color="textSecondary" />
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {detail && (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        )}
      </Column>
      <Text variant="numeralSmall">{value}</Text>
    </Row>
  );
}

export function Breakdown({
  advice: { breakdown, elevationChangeM, conditions },
}: {
  advice: Advice;
}) {
  const { t } = useTranslation('advice');
  const { unitLabel, formatDistance } = useDistanceFormat();

  function describeSlope(changeM: number): string {
    if (breakdown.slope === 0) return t('slope.level');
    const height = formatDistance(Math.abs(changeM));
    return t(changeM > 0 ? 'slope.uphill' : 'slope.downhill', { height });
  }

  function describeWind(headwindMs: number): string {
    const speed = Math.round(Math.abs(headwindMs));
    if (speed === 0) return t('wind.none');
    return t(headwindMs > 0 ? 'wind.headwind' : 'wind.tailwind', { speed });
  }

  function describeTemperature(tempC: number): string {
    const reference = formatTemperature(REFERENCE_TEMP_C);
    return t('temperature.detail', { temperature: formatTemperature(tempC), reference });
  }

  const noSlope = { detail: t('slope.unknown'), value: MISSING_VALUE };
  const noForecast = { detail: t('noForecast'), value: MISSING_VALUE };
  const slope =
    elevationChangeM === null
      ? noSlope
      : { detail: describeSlope(elevationChangeM), value: formatSigned(breakdown.slope) };
  const wind = conditions
    ? { detail: describeWind(conditions.headwindMs), value: formatSigned(breakdown.wind) }
    : noForecast;
  const temperature = conditions
    ? { detail: describeTemperature(conditions.tempC), value: formatSigned(breakdown.temperature) }
    : noForecast;

  return (
    <Card style={styles.card}>
      <BreakdownRow icon="flag-outline" title={t('distance')} value={String(breakdown.distance)} />
      <BreakdownRow icon="trending-up" title={t('slope.title')} {...slope} />
      <BreakdownRow icon="navigate-outline" title={t('wind.title')} {...wind} />
      <BreakdownRow icon="thermometer-outline" title={t('temperature.title')} {...temperature} />
      <Divider />
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="label" color="accent">
          {t('playsLike')}
        </Text>
        <Text testID="plays-like-total" variant="numeralLarge" color="accent">
          {`${breakdown.total} ${unitLabel}`}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.md } });
