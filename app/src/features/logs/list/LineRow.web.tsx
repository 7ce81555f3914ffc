import { useMemo, type CSSProperties, type ReactNode } from 'react';
import { MONO_FONT, usePalette } from '../../../theme';
import { ROW } from './metrics';
import { inkColours, levelColours, type LineRowProps } from './rowLook';

/** Plain elements: in a flood, react-native-web's Pressable and Text take most of each frame. */
export function LineRow({ pieces, level, label, onPress }: LineRowProps): ReactNode {
  const palette = usePalette();
  const style = useMemo(() => ({ ...row, ...levelColours(palette, level) }), [palette, level]);
  return (
    <button type="button" data-testid="log-line" aria-label={label} onClick={onPress} style={style}>
      {pieces.map(({ text, ink }, index) => (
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
