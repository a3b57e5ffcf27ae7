import { createStyles, radii, sizes, type ForegroundColor } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'square' | 'round' | 'plain';
  color?: ForegroundColor;
  disabled?: boolean;
}

export function IconButton({ icon, variant = 'square', color, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.base, styles[variant]]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => {
  const outline = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
  };
  return {
    base: {
      width: sizes.control,
      height: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
    },
    square: { ...outline, borderRadius: radii.md },
    round: { ...outline, borderRadius: radii.full },
    plain: {},
  };
});
