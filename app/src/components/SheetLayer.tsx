import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetHost } from './SheetHost';
import { SlidingSheet, type SheetProps } from './SlidingSheet';

/** A sheet with a host of its own, so that all its libraries can be one lazy chunk of the web app. */
export function SheetLayer(props: SheetProps): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <SheetHost>
        <SlidingSheet {...props} />
      </SheetHost>
    </View>
  );
}
