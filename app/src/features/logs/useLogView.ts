import { useMemo, useState } from 'react';
import { useDeviceDispatch, useDeviceSelector } from '../../session/store';
import { preferencesChanged } from '../../session/preferencesSlice';
import { applyFilter, applyFocus, type Focus, type LogFilter, type Selection } from './filter/filter';
import { parseSearch } from './filter/search';
import type { LogBuffer, LogLine } from './lines/entry';
import { useHeldBuffer, type Holds } from './stream/useHeldBuffer';

export type OpenSheet = 'filter' | 'summary' | LogLine;

/** None of these changes between renders. */
export interface LogActions {
  pause(): void;
  resume(): void;
  openSearch(): void;
  closeSearch(): void;
  setQuery(query: string): void;
  changeFilter(change: Partial<LogFilter>): void;
  showEverything(): void;
  setFocus(focus: Focus | undefined): void;
  openFilter(): void;
  openSummary(): void;
  openLine(line: LogLine): void;
  closeSheet(): void;
}

export interface LogView {
  buffer: LogBuffer;
  paused: boolean;
  scrolledUp: boolean;
  holds: Holds;
  filter: LogFilter;
  /** Undefined while the search field is closed. */
  query: string | undefined;
  terms: string[];
  filtered: Selection;
  focused: (Required<Selection> & { focus: Focus }) | undefined;
  sheet: OpenSheet | undefined;
  actions: LogActions;
}

const NO_FILTER: LogFilter = { source: 'all', errorsOnly: false, process: undefined };

/** What the Logs screen shows of an app's buffer, and all that the user can do to change it. */
export function useLogView(appName: string): LogView {
  const dispatch = useDeviceDispatch();
  const { buffer, reasons, holds } = useHeldBuffer(appName);
  const source = useDeviceSelector((state) => state.preferences.logSourceFilter);
  const [chosen, setChosen] = useState(NO_FILTER);
  const [query, setQuery] = useState<string>();
  const [focus, setFocus] = useState<Focus>();
  const [sheet, setSheet] = useState<OpenSheet>();

  const actions = useMemo((): LogActions => {
    // A line's sheet and the summary speak of the lines on screen, which must still be there afterwards.
    function showSheet(next: OpenSheet | undefined): void {
      holds.set('sheet', next !== undefined && next !== 'filter');
      setSheet(next);
    }
    function showFocus(next: Focus | undefined): void {
      holds.set('focus', next !== undefined);
      holds.set('focusScroll', false);
      setFocus(next);
    }
    function changeFilter(change: Partial<LogFilter>): void {
      if (change.source) dispatch(preferencesChanged({ logSourceFilter: change.source }));
      setChosen((before) => ({ ...before, ...change }));
      showFocus(undefined);
    }
    return {
      pause: () => holds.set('button', true),
      resume: holds.releaseAll,
      openSearch() {
        setQuery((before) => before ?? '');
        showFocus(undefined);
      },
      closeSearch: () => setQuery(undefined),
      setQuery,
      changeFilter,
      showEverything() {
        changeFilter(NO_FILTER);
        setQuery(undefined);
      },
      setFocus(next) {
        showFocus(next);
        showSheet(undefined);
      },
      openFilter: () => showSheet('filter'),
      openSummary: () => showSheet('summary'),
      openLine: showSheet,
      closeSheet: () => showSheet(undefined),
    };
  }, [dispatch, holds]);

  const { entries } = buffer;
  const filter = useMemo(() => ({ ...chosen, source }), [chosen, source]);
  const search = useMemo(() => parseSearch(query ?? ''), [query]);
  const filtered = useMemo(() => applyFilter(entries, filter, search), [entries, filter, search]);
  const focused = useMemo(() => focus && { ...applyFocus(entries, focus), focus }, [entries, focus]);

  return {
    buffer,
    paused: reasons.length > 0,
    scrolledUp: reasons.includes(focus ? 'focusScroll' : 'scroll'),
    holds,
    filter,
    query,
    terms: search.wanted,
    filtered,
    focused,
    sheet,
    actions,
  };
}
