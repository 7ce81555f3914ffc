import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles, MONO_FONT, radius, space, TOUCH_TARGET } from '../../../theme';
import type { Key } from './keys';

interface KeyCap {
  name: string;
  /** What the cap shows, where that is not its name. */
  face?: string;
  icon?: IconName;
  key?: Key;
}

export const CONTROL_KEYS: KeyCap[] = [
  { key: 'tab', name: 'Tab' },
  { key: 'interrupt', name: 'Ctrl-C' },
  { key: 'up', name: 'Up', icon: 'arrow-up' },
  { key: 'down', name: 'Down', icon: 'arrow-down' },
  { key: 'left', name: 'Left', icon: 'arrow-left' },
  { key: 'right', name: 'Right', icon: 'arrow-right' },
  { key: 'backspace', name: 'Backspace', icon: 'delete' },
  { key: 'endOfFile', name: 'Ctrl-D' },
  { key: 'escape', name: 'Esc' },
  { key: 'none', name: 'Send with no Return', face: 'No Return' },
];

/** The symbols that a Rails console needs most come first. */
export const SYMBOL_KEYS: KeyCap[] = [...'._():"=[]{}|\'&,?!><#@+-*/\\%$;~^`'].map((name) => ({ name }));

interface KeyRowProps {
  label: string;
  caps: KeyCap[];
  onKey(key: Key): void;
  onSymbol(symbol: string): void;
  style?: StyleProp<ViewStyle>;
}

export function KeyRow({ label, caps, onKey, onSymbol, style }: KeyRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.caps}
    >
      {caps.map(({ name, face, icon, key }) => (
        <Touchable
          key={name}
          aria-label={name}
          onPress={() => (key ? onKey(key) : onSymbol(name))}
          style={styles.target}
        >
          <View style={[styles.cap, key === 'interrupt' && styles.interrupt]}>
            {icon ? (
              <Icon name={icon} />
            ) : (
              <Text
                variant="label"
                color={key === 'interrupt' ? 'danger' : 'text'}
                maxFontSizeMultiplier={1.4}
                style={!key && styles.symbol}
              >
                {face ?? name}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  caps: { paddingHorizontal: space.sm - 2 },
  // The caps look apart, but their targets touch, so that no tap falls between two.
  target: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingHorizontal: 2,
    paddingVertical: space.xs - 1,
  },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  interrupt: { borderColor: palette.tones.danger.fill, backgroundColor: palette.tones.danger.fill },
  symbol: { fontFamily: MONO_FONT, fontSize: 17, lineHeight: 24, fontWeight: '400' },
}));
