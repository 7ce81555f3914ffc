import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import type { TerminalLink } from './TerminalLink';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%', border: 0 };

/** A page that has sent no message this long after loading is an error page, and is loaded again. */
const RETRY_MS = 3000;

export function TerminalView({ link, covered }: { link: TerminalLink; covered: boolean }): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [attempt, setAttempt] = useState(0);
  const retryIfSilent = (): void => void setTimeout(() => link.isLoaded || setAttempt(attempt + 1), RETRY_MS);

  useEffect(() => {
    const receive = ({ source, data }: MessageEvent<string>): void => {
      const page = frame.current?.contentWindow;
      // A sandboxed page has no origin to name, so it is known by its window.
      if (page && source === page) link.receive(data, (message) => page.postMessage(message, '*'));
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [link]);

  return (
    <iframe
      key={attempt}
      inert={covered}
      onLoad={retryIfSilent}
      ref={frame}
      title="Terminal"
      src="/terminal.html"
      sandbox="allow-scripts"
      style={FILL}
    />
  );
}
