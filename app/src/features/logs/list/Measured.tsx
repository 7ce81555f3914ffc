import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MeasuredProps } from './scrollerProps';

/** Always reports: a native view would not say its height on being asked to later. */
export function Measured({ onHeight, children }: MeasuredProps): ReactNode {
  return <View onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>{children}</View>;
}
