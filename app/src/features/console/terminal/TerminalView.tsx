import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { terminalHtml } from '../../../../terminal/html.generated';
import { usePalette } from '../../../theme';
import type { TerminalLink } from './TerminalLink';

const SOURCE = { html: terminalHtml };

/** An address outside this list would go to the system's browser, so all are let in here and refused below. */
const EVERY_ORIGIN = ['*'];

/** A list, since Android takes nothing else, and one list, since iOS warns of each new one. */
const NO_DETECTORS: ['none'] = ['none'];

export function TerminalView({ link, covered }: { link: TerminalLink; covered: boolean }): ReactNode {
  const view = useRef<WebView<object>>(null);
  // A view whose process the system killed cannot be used again, so a new one takes its place.
  const [life, setLife] = useState(0);
  const revive = (): void => setLife(life + 1);

  return (
    <View aria-hidden={covered} style={StyleSheet.absoluteFill}>
      <WebView<object>
        key={life}
        ref={view}
        source={SOURCE}
        style={{ backgroundColor: usePalette().terminal.background }}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onMessage={({ nativeEvent }) =>
          link.receive(nativeEvent.data, (message) => view.current?.postMessage(JSON.stringify(message)))
        }
        onContentProcessDidTerminate={revive}
        onRenderProcessGone={revive}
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
