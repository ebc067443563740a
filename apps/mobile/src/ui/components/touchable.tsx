import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & {
  role: Role;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
};

const PRESSED_OPACITY = 0.7;
const DISABLED_OPACITY = 0.4;

/** The base of every control: it requires a role and a label, and shows its pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        props.disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
