import type { LogLine } from '@heroku-management/loglines';
import { useMemo, useState } from 'react';
import { preferencesChanged } from '../../session/preferencesSlice';
import { useDeviceDispatch, useDeviceSelector } from '../../session/store';
import { applyFilter, NO_FILTER, type LogFilter, type Selection } from './filter/filter';
import { applyFocus, type Focus, type FocusedLines } from './filter/focus';
import { parseSearch } from './filter/search';
import type { Repeats } from './list/repeats';
import type { LogBuffer } from './stream/buffer';
import { useLogStream } from './stream/useLog';
import { usePause, useWithEarlier, type Pauses } from './usePause';

export type OpenSheet = { kind: 'filter' } | { kind: 'summary' } | { kind: 'dyno'; name: string } | LogLine;

/** A line's context opens over any other focus, so that closing it returns there. */
type Layer = 'focus' | 'context';

export interface Overlay extends FocusedLines {
  layer: Layer;
  buffer: LogBuffer;
}

/** None of these changes between renders. */
export interface LogActions {
  pause(): void;
  resume(): void;
  openSearch(): void;
  closeSearch(): void;
  setQuery(query: string): void;
  changeFilter(change: Partial<LogFilter>): void;
  showEverything(): void;
  /** Follows one dyno from every source, and leaves the remembered source as it is. */
  followDyno(name: string): void;
  openFocus(focus: Focus): void;
  closeOverlay(layer: Layer): void;
  openRow(row: LogLine | Repeats): void;
  openSheet(sheet: OpenSheet): void;
  closeSheet(): void;
}

export interface LogView {
  buffer: LogBuffer;
  paused: boolean;
  pausedByButton: boolean;
  scrolledUp: boolean;
  pauses: Pauses;
  filter: LogFilter;
  /** It is undefined while the search field is closed. */
  query: string | undefined;
  terms: string[];
  filtered: Selection;
  /** These lists lie over the filtered one, and the last is in view. */
  overlays: Overlay[];
  sheet: OpenSheet | undefined;
  actions: LogActions;
}

interface OpenFocus {
  focus: Focus;
  /** This is the live buffer as it was when the focus opened. It is dropped when the user resumes. */
  newest?: LogBuffer;
}

/** Gives what the Logs screen shows of the open app's log, and all that the user can do to change it. */
export function useLogView(): LogView {
  const dispatch = useDeviceDispatch();
  const stream = useLogStream();
  const { buffer, reasons, pauses } = usePause();
  const source = useDeviceSelector((state) => state.preferences.logSourceFilter);
  const [filter, setFilter] = useState<LogFilter>({ ...NO_FILTER, source });
  const [query, setQuery] = useState<string>();
  const [layers, setLayers] = useState<Partial<Record<Layer, OpenFocus>>>({});
  const [sheet, setSheet] = useState<OpenSheet>();

  const actions = useMemo((): LogActions => {
    function showSheet(next: OpenSheet | undefined): void {
      // The line must still be on screen when its sheet closes.
      pauses.set('sheet', next?.kind === 'line');
      setSheet(next);
    }
    function showLayer(layer: Layer, focus?: Focus): void {
      const opened = focus && { focus, newest: stream.state.buffer };
      pauses.set(layer, focus !== undefined);
      pauses.set(`${layer}Scroll`, false);
      setLayers((before) => ({ ...before, [layer]: opened }));
      if (layer === 'focus') showLayer('context');
    }
    function openFocus(focus: Focus): void {
      showLayer(focus.kind === 'context' ? 'context' : 'focus', focus);
      showSheet(undefined);
    }
    function changeFilter(change: Partial<LogFilter>): void {
      if (change.source) dispatch(preferencesChanged({ logSourceFilter: change.source }));
      setFilter((before) => ({ ...before, ...change }));
      showLayer('focus');
    }
    return {
      pause: () => pauses.set('button', true),
      resume() {
        pauses.clear();
        // Only a finding and a request can gain lines, so only they stay open.
        setLayers(({ focus: open }) =>
          open && open.focus.kind !== 'repeats' ? { focus: { focus: open.focus } } : {},
        );
      },
      openSearch() {
        setQuery((before) => before ?? '');
        showLayer('focus');
      },
      closeSearch: () => setQuery(undefined),
      setQuery,
      changeFilter,
      showEverything() {
        changeFilter(NO_FILTER);
        setQuery(undefined);
      },
      followDyno(process) {
        pauses.clear();
        setLayers({});
        setSheet(undefined);
        setQuery(undefined);
        setFilter({ ...NO_FILTER, process });
      },
      openFocus,
      closeOverlay: (layer) => showLayer(layer),
      openRow: (row) => (row.kind === 'line' ? showSheet(row) : openFocus(row)),
      openSheet: showSheet,
      closeSheet: () => showSheet(undefined),
    };
  }, [dispatch, pauses, stream]);

  const search = useMemo(() => parseSearch(query ?? ''), [query]);
  const filtered = useMemo(() => applyFilter(buffer.entries, filter, search), [buffer, filter, search]);
  const focused = useOverlay('focus', layers.focus, buffer);
  const context = useOverlay('context', layers.context, focused?.buffer ?? buffer);
  const overlays = [focused, context].filter((overlay) => overlay !== undefined);
  const top = overlays.at(-1);

  return {
    buffer,
    paused: reasons.length > 0,
    pausedByButton: reasons.includes('button'),
    scrolledUp: reasons.includes(top ? `${top.layer}Scroll` : 'scroll'),
    pauses,
    filter,
    query,
    terms: search.wanted,
    filtered,
    overlays,
    sheet,
    actions,
  };
}

/** A focus reads the newest lines, unless those have moved past its line, which the paused list still has. */
function useOverlay(layer: Layer, open: OpenFocus | undefined, beneath: LogBuffer): Overlay | undefined {
  const newest = useWithEarlier(open?.newest);
  return useMemo(() => {
    if (!open) return undefined;
    const { focus } = open;
    const buffer = !newest || ('line' in focus && !newest.entries.includes(focus.line)) ? beneath : newest;
    const lines = applyFocus(buffer.entries, focus);
    // A list that has been resumed follows its end, and not a line.
    return { layer, buffer, ...lines, marked: newest && lines.marked };
  }, [layer, open, newest, beneath]);
}
