import { Icon, type IconName } from '@/components/ui';
import type { ForegroundColor } from '@/lib/theme';

import type { WeatherSlot } from './forecast';

type Condition = WeatherSlot['condition'];

interface Glyph {
  name: IconName;
  nightName?: IconName;
  color: ForegroundColor;
}

const UNKNOWN_GLYPH: Glyph = { name: 'remove', color: 'textTertiary' };

const GLYPHS: Record<NonNullable<Condition>, Glyph> = {
  clear: { name: 'sunny', nightName: 'moon', color: 'accent' },
  partly_cloudy: { name: 'partly-sunny', nightName: 'cloudy-night', color: 'accent' },
  cloudy: { name: 'cloud', color: 'textSecondary' },
  fog: { name: 'reorder-four', color: 'textSecondary' },
  rain: { name: 'rainy', color: 'info' },
  snow: { name: 'snow', color: 'info' },
  thunderstorm: { name: 'thunderstorm', color: 'warning' },
};

export function ConditionIcon({ condition, isNight }: { condition: Condition; isNight?: boolean }) {
  const { name, nightName, color } = condition ? GLYPHS[condition] : UNKNOWN_GLYPH;
  if (isNight && nightName) return <Icon name={nightName} color="textSecondary" />;
  return <Icon name={name} color={color} />;
}
