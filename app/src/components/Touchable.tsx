import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { disabledStyle, pressedStyle } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  fadesWhenDisabled?: boolean;
}

/** A button with no look of its own, which shows that it is pressed or disabled. */
export function Touchable({ style, fadesWhenDisabled = true, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        props.disabled && fadesWhenDisabled ? disabledStyle : null,
      ]}
    />
  );
}
