import type { ReactNode, Ref } from 'react';

export interface Scroller {
  scrollTo(distanceFromEnd: number): void;
}

/** A scroll view that measures from its lower end, so that whatever is added at the top moves nothing. */
export interface EndScrollerProps {
  ref: Ref<Scroller>;
  label: string;
  /** The distance from the end at which the view opens. */
  startAt: number;
  /** A covered view cannot be seen or touched, and keeps its scroll position. */
  covered: boolean;
  onScroll(distanceFromEnd: number): void;
  /** A finger or a mouse button went down or up. */
  onTouch(down: boolean): void;
  children: ReactNode;
}

/** A view that reports its height whenever that changes. */
export interface MeasuredProps {
  needed: boolean;
  onHeight(height: number): void;
  children: ReactNode;
}
