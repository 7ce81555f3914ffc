import { useMemo, type CSSProperties, type ReactNode } from 'react';
import { MONO_FONT, usePalette } from '../../../theme';
import { inkColours, ROW, rowColours, type LineRowProps } from './rowLook';

/** This uses plain elements, because in a flood react-native-web's Pressable and Text take most of each frame. */
export function LineRow({ spans, level, marked, label, onPress }: LineRowProps): ReactNode {
  const palette = usePalette();
  const style = useMemo(() => ({ ...row, ...rowColours(palette, level, marked) }), [palette, level, marked]);
  return (
    <button
      type="button"
      data-testid="log-line"
      aria-label={label}
      aria-current={marked || undefined}
      onClick={onPress}
      style={style}
    >
      {spans.map(({ text, ink }, index) => (
        <span
          key={index}
          data-testid={ink === 'hit' ? 'search-hit' : undefined}
          style={inkColours(palette, ink)}
        >
          {text}
        </span>
      ))}
    </button>
  );
}

const row: CSSProperties = {
  display: 'block',
  minHeight: ROW.lineHeight + 2 * ROW.padding,
  padding: `${ROW.padding}px ${ROW.inset}px ${ROW.padding}px ${ROW.inset - ROW.stripe}px`,
  borderStyle: 'solid',
  borderWidth: `0 0 0 ${ROW.stripe}px`,
  font: `${ROW.fontSize}px/${ROW.lineHeight}px ${MONO_FONT}, monospace`,
  textRendering: 'optimizeSpeed',
  textAlign: 'left',
  whiteSpace: 'pre-wrap',
  overflowWrap: 'anywhere',
  width: '100%',
  outlineOffset: -2,
  cursor: 'pointer',
  WebkitTapHighlightColor: 'rgba(128, 128, 128, 0.3)',
};
