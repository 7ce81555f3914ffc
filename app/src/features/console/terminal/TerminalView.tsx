import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { terminalHtml } from '../../../../terminal/html.generated';
import { usePalette } from '../../../theme';
import type { TerminalLink } from './TerminalLink';

const SOURCE = { html: terminalHtml };

/** An address outside this list would go to the system's browser, so all are let in here and refused below. */
const EVERY_ORIGIN = ['*'];

/** Android accepts only an array here, and iOS warns whenever it is given a new array. */
const NO_DETECTORS: ['none'] = ['none'];

export function TerminalView({ link, covered }: { link: TerminalLink; covered: boolean }): ReactNode {
  const view = useRef<WebView<object>>(null);
  // A view whose process the system killed cannot be used again, so a new one takes its place.
  const [generation, setGeneration] = useState(0);
  const replaceView = (): void => setGeneration(generation + 1);

  return (
    <View aria-hidden={covered} style={StyleSheet.absoluteFill}>
      <WebView<object>
        key={generation}
        ref={view}
        source={SOURCE}
        style={{ backgroundColor: usePalette().terminal.background }}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onMessage={({ nativeEvent }) =>
          link.receive(nativeEvent.data, (message) => view.current?.postMessage(JSON.stringify(message)))
        }
        onContentProcessDidTerminate={replaceView}
        onRenderProcessGone={replaceView}
        dataDetectorTypes={NO_DETECTORS}
        allowsLinkPreview={false}
        setSupportMultipleWindows={false}
        setBuiltInZoomControls={false}
        // The page scrolls a box of its own, and its type size is the app's setting.
        bounces={false}
        overScrollMode="never"
        automaticallyAdjustContentInsets={false}
        textZoom={100}
      />
    </View>
  );
}
