import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { INPUT_FONT_SIZE, makeStyles, radius, space, TOUCH_TARGET, usePalette, useScheme } from '../theme';

export interface TextBoxProps extends ComponentProps<typeof TextInput> {
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A text input in the app's look. Nothing typed here is prose, so nothing is corrected or capitalised. */
export function TextBox({
  leading,
  trailing,
  invalid,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, boxStyle]}>
      {leading}
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        keyboardAppearance={useScheme()}
        placeholderTextColor={palette.mutedOnField}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.accentText },
  invalid: { borderColor: palette.tones.danger.dot },
  // The box's border shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    paddingLeft: 0,
    paddingRight: space.md,
    fontSize: INPUT_FONT_SIZE,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
