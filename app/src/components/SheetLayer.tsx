import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SlidingSheet, type SheetProps } from './SlidingSheet';

/**
 * A sheet with a provider of its own. A shared provider keeps a sheet on screen for good if it is unmounted
 * before it starts to slide in. This also lets all its libraries be one lazy chunk of the web app.
 */
export function SheetLayer(props: SheetProps): ReactNode {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <BottomSheetModalProvider>
        <SlidingSheet {...props} />
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}
