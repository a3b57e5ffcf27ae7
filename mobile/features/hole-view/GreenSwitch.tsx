import { Button } from '@/components/ui';
import { chooseGreen } from '@/features/pins';
import { useTranslation } from '@/lib/i18n';

import { useHole } from './hole-context';

/** Switches between a hole's two greens. A published pin selects the green instead. */
export function GreenSwitch() {
  const { t } = useTranslation('holeView');
  const { holeMap, green, pin } = useHole();
  const { greens } = holeMap.geometry;
  const otherGreen = greens.find(({ key }) => key !== green.key);
  if (pin || !otherGreen) return null;

  const side = green.key === greens[0]?.key ? 'left' : 'right';
  return (
    <Button
      compact
      variant="secondary"
      icon="swap-horizontal"
      label={t(`greens.${side}`)}
      accessibilityLabel={t('greens.switch', { green: t(`greens.${side}`) })}
      onPress={() => chooseGreen(holeMap, otherGreen.key)}
    />
  );
}
