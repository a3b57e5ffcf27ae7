import { Button, IconButton } from '@/components/ui';
import { chooseGreen } from '@/features/pins';
import { useTranslation } from '@/lib/i18n';

import { useHole } from './hole-context';

/** Switches between a hole's two greens. A published pin selects the green instead. */
export function GreenSwitch({ isIconOnly }: { isIconOnly?: boolean }) {
  const { t } = useTranslation('holeView');
  const { holeMap, green, pin } = useHole();
  const { greens } = holeMap.geometry;
  const otherGreen = greens.find(({ key }) => key !== green.key);
  if (pin || !otherGreen) return null;

  const name = t(green.key === greens[0]?.key ? 'greens.left' : 'greens.right');
  const description = t('greens.switch', { green: name });
  const switchGreen = () => chooseGreen(holeMap, otherGreen.key);
  if (isIconOnly) {
    return (
      <IconButton icon="swap-horizontal" color="accent" label={description} onPress={switchGreen} />
    );
  }
  return (
    <Button
      compact
      limitsFontScale
      variant="secondary"
      icon="swap-horizontal"
      label={name}
      accessibilityLabel={description}
      onPress={switchGreen}
    />
  );
}
