import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

export interface OneLineProps extends Omit<TextProps, 'children'> {
  children: string;
}

/** A name that is too long loses its middle, because `shop-staging` and `shop-production` differ at the end. */
export function OneLine(props: OneLineProps): ReactNode {
  return <Text {...props} numberOfLines={1} ellipsizeMode="middle" />;
}
