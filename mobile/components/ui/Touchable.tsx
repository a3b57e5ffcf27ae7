import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '@/lib/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** Accessible name. */
  label: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, and pressed and disabled feedback. */
export function Touchable({ label, disabled, role = 'button', style, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
      ]}
      {...props}
    />
  );
}
