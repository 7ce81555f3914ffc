import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { space } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';

/** A browser's own bars come and go too, but take less than this. */
const SHORTEST_KEYBOARD = 120;

const isField = (element: unknown): element is HTMLElement =>
  element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;

/** Chrome shortens the page for its keyboard. Safari before iOS 27.3 lays the keyboard over the page. */
export function KeyboardProvider({ children }: { children: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [overlap, setOverlap] = useState(0);
  const [fullHeight, setFullHeight] = useState(() => document.documentElement.clientHeight);

  useEffect(() => {
    const view = window.visualViewport!;
    const tallestAtWidth = new Map<number, number>();
    const measure = (): void => {
      const { clientWidth, clientHeight } = document.documentElement;
      const tallest = Math.max(clientHeight, tallestAtWidth.get(clientWidth) ?? 0);
      tallestAtWidth.set(clientWidth, tallest);
      const visible = view.height * view.scale;
      const covered = Math.max(0, Math.floor(clientHeight - visible));
      const isTyping = navigator.maxTouchPoints > 0 && isField(document.activeElement);
      const hasKeyboard = isTyping && tallest - visible >= SHORTEST_KEYBOARD;
      setIsOpen(hasKeyboard);
      setFullHeight(hasKeyboard ? tallest : clientHeight);
      setOverlap(covered);
      // Safari scrolls the header away to show the field, which the shortened app shows by itself.
      if (covered > 0 && view.scale === 1) window.scrollTo(0, 0);
    };
    measure();
    const listening = new AbortController();
    for (const event of ['resize', 'scroll']) view.addEventListener(event, measure, listening);
    return () => listening.abort();
  }, []);

  useEffect(() => keepFocusedFieldInView(), []);

  return (
    <AboveKeyboard isOpen={isOpen} overlap={overlap} fullHeight={fullHeight}>
      {children}
    </AboveKeyboard>
  );
}

function scrollerAround({ parentElement: parent }: Element): Element | null {
  return parent && (/auto|scroll/.test(getComputedStyle(parent).overflowY) ? parent : scrollerAround(parent));
}

/** scrollIntoView would also scroll the clipped boxes around a sheet that is still sliding. */
function reveal(field: Element, scroller: Element): void {
  const [inner, outer] = [field.getBoundingClientRect(), scroller.getBoundingClientRect()];
  const clearance = parseFloat(getComputedStyle(scroller).scrollPaddingBottom) || space.xl;
  const hidden = inner.bottom + clearance - outer.bottom;
  scroller.scrollTop += Math.max(0, Math.min(hidden, inner.top - outer.top));
}

/** Scrolls to the focused field whenever the view that holds it gets shorter. */
function keepFocusedFieldInView(): () => void {
  let observer: ResizeObserver | undefined;
  const follow = ({ target: field }: FocusEvent): void => {
    observer?.disconnect();
    const scroller = isField(field) && scrollerAround(field);
    if (!scroller) return;
    let height = scroller.clientHeight;
    observer = new ResizeObserver(() => {
      if (scroller.clientHeight < height && document.activeElement === field) reveal(field, scroller);
      height = scroller.clientHeight;
    });
    observer.observe(scroller);
  };
  document.addEventListener('focusin', follow);
  return () => {
    observer?.disconnect();
    document.removeEventListener('focusin', follow);
  };
}

export function KeyboardAwareScrollView({
  bottomOffset,
  style,
  ...props
}: ComponentProps<typeof ScrollView> & { bottomOffset?: number }): ReactNode {
  return <ScrollView {...props} style={[style, { scrollPaddingBottom: bottomOffset } as ViewStyle]} />;
}
