import type { CSSProperties, ReactNode } from 'react';
import type { OneLineProps } from './OneLine';
import { Text } from './Text';

/** A short last word, or else the end of a long name. Screen readers take the two spans for two words. */
const KEPT_AT_END = /[-. ][^-. ]{1,10}$|(?<=[^-. ]{12}).{5}$|$/;

/** CSS shortens text only at its end, so the name is two spans, and only the first is shortened. */
export function OneLine({ children: name, role, ...props }: OneLineProps): ReactNode {
  const cut = name.search(KEPT_AT_END);
  return (
    <Text {...props} role={role} aria-label={role && name} style={[props.style, { display: 'flex' }]}>
      <span style={start}>{name.slice(0, cut)}</span>
      <span style={end}>{name.slice(cut)}</span>
    </Text>
  );
}

const end: CSSProperties = { whiteSpace: 'pre' };
const start: CSSProperties = { ...end, overflow: 'hidden', textOverflow: 'ellipsis' };
