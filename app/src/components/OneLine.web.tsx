import type { CSSProperties, ReactNode } from 'react';
import type { OneLineProps } from './OneLine';
import { Text } from './Text';

const KEPT_AT_END = 5;

/** CSS shortens text only at its end, so the name is two spans, and only the first is shortened. */
export function OneLine({ children: name, role, ...props }: OneLineProps): ReactNode {
  return (
    <Text {...props} role={role} aria-label={role && name} style={[props.style, { display: 'flex' }]}>
      <span style={start}>{name.slice(0, -KEPT_AT_END)}</span>
      <span style={end}>{name.slice(-KEPT_AT_END)}</span>
    </Text>
  );
}

const end: CSSProperties = { whiteSpace: 'pre' };
const start: CSSProperties = { ...end, overflow: 'hidden', textOverflow: 'ellipsis' };
