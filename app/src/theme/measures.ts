import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { control: 8, card: 12, sheet: 20, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** Cards fill their pane on the largest tablet, and stop growing in a desktop's window. */
export const MAX_CONTENT_WIDTH = 1040;

export const MONO_FONT = 'JetBrainsMono';
export const ICON_FONT = 'feather';

export const typography = {
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  mono: { fontSize: 13, lineHeight: 18, fontFamily: MONO_FONT },
} as const satisfies Record<string, TextStyle>;

/** Safari zooms the page when a field with smaller type takes the focus. */
export const INPUT_FONT_SIZE = 16;

export const pressedStyle = { opacity: 0.6 } as const;
export const disabledStyle = { opacity: 0.45 } as const;
