import type { FromPage, ToPage } from './messages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function post(message: FromPage): void {
  const text = JSON.stringify(message);
  if (window.parent === window) window.ReactNativeWebView?.postMessage(text);
  else window.parent.postMessage(text, location.origin);
}

let handle: ((message: ToPage) => void) | undefined;

export const listen = (handler: (message: ToPage) => void): void => void (handle = handler);

function receive(event: MessageEvent<ToPage | string>): void {
  // A web view's messages have no sender. In a frame, only the app that holds it may speak.
  if (window.parent !== window && (event.origin !== location.origin || event.source !== window.parent))
    return;
  // A web view's bridge carries only text.
  handle?.(typeof event.data === 'string' ? (JSON.parse(event.data) as ToPage) : event.data);
}

// This must come before the listener that xterm.js adds as it loads, which reads the data and not the origin:
// Chromium then hands a large message over many times more slowly.
// Capturing also hears Android's web view, which dispatches on the document without bubbling.
window.addEventListener('message', receive, true);
