import type { ReactNode, Ref } from 'react';

export interface Scroller {
  scrollToEnd(): void;
}

/** A scroll view that measures from its lower end, so that whatever is added at the top moves nothing. */
export interface EndScrollerProps {
  ref: Ref<Scroller>;
  label: string;
  /** Out of sight and reach, with its place kept. */
  covered: boolean;
  onScroll(distanceFromEnd: number): void;
  /** A finger, or what stands for one, came down or left. */
  onTouch(down: boolean): void;
  children: ReactNode;
}

export interface MeasuredProps {
  needed: boolean;
  onHeight(height: number): void;
  children: ReactNode;
}
