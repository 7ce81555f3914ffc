import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space, usePalette } from '../theme';
import { IconButton } from './IconButton';
import { openSheets, useCountedIn } from './MountCount';
import { Text } from './Text';
import { useDismissKey } from './useDismissKey';

const MAX_SHEET_WIDTH = 560;
const SLIDE = { duration: 200 };

export interface SheetProps {
  title: string;
  /** The user dragged the sheet away, or pressed Close, the backdrop, Back or Escape. */
  onClose: () => void;
  /** Set this for content with a vertical drag of its own, such as a picker's wheel. */
  dragByHandleOnly?: boolean;
  children: ReactNode;
}

/**
 * Gives each sheet a provider of its own. A shared provider keeps a sheet on screen for good if it is unmounted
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

/**
 * A bottom sheet that is open while it is mounted: `{open && <Sheet …/>}`. It is as tall as its content,
 * and scrolls past that. It draws outside the screen, so its children have no navigation context.
 */
function SlidingSheet({ title, onClose, dragByHandleOnly, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheet = useRef<BottomSheetModal>(null);
  const mounted = useRef(false);

  useDismissKey(onClose);
  useCountedIn(openSheets);
  useEffect(() => {
    mounted.current = true;
    Keyboard.dismiss();
    sheet.current?.present();
    return () => {
      mounted.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // The library's default makes the whole sheet one element for a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      enableContentPanningGesture={!dragByHandleOnly}
      animationConfigs={SLIDE}
      topInset={insets.top + space.lg}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      handleComponent={Handle}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      // An unmounted sheet reports this too, late enough to close the one that replaced it.
      onDismiss={() => mounted.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          <View style={styles.titleRow}>
            <Text role="heading" aria-level={2} variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label="Close" onPress={onClose} style={styles.close} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const backgroundColor = usePalette().scrim;
  return (
    <BottomSheetBackdrop
      {...props}
      style={[style, { backgroundColor }]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

const useStyles = makeStyles((palette) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  handle: { alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: palette.divider },
  content: { gap: space.md, paddingHorizontal: space.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  close: { marginRight: -space.md },
}));
