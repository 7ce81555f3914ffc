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

export function listen(handle: (message: ToPage) => void): void {
  const receive = (event: MessageEvent<string>): void => {
    // A web view's messages have no source. In a frame, only the app that holds it may speak.
    if (window.parent !== window && event.source !== window.parent) return;
    handle(JSON.parse(event.data) as ToPage);
  };
  // Capturing also hears Android's web view, which dispatches on the document without bubbling.
  window.addEventListener('message', receive, true);
}
