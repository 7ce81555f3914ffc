import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { shareText } from '../../../services/share';
import { toastFailure } from '../../../services/toast';
import { processesOf } from '../filter/filter';
import { plainText } from '../lines/fields';
import type { LogView } from '../useLogView';
import { FilterSheet } from './FilterSheet';
import { LineSheet } from './LineSheet';
import { SummarySheet } from './SummarySheet';

interface LogSheetsProps {
  appName: string;
  view: LogView;
}

export function LogSheets({ appName, view }: LogSheetsProps): ReactNode {
  const { sheet, buffer, actions } = view;
  if (sheet === undefined) return null;
  if (sheet === 'filter') return <LiveFilterSheet appName={appName} view={view} />;
  if (sheet === 'summary')
    return <SummarySheet appName={appName} entries={buffer.entries} actions={actions} />;
  return <LineSheet key={sheet.id} line={sheet} actions={actions} />;
}

/** Lines go on arriving behind this sheet. They are kept from its props, which would redraw it with each batch. */
function LiveFilterSheet({ appName, view }: LogSheetsProps): ReactNode {
  const { buffer, filter, filtered, focused, actions } = view;
  const [processes] = useState(() => [
    ...new Set([undefined, ...processesOf(buffer.entries), filter.process]),
  ]);
  const inView = useRef(filtered);
  useEffect(() => {
    inView.current = focused ?? filtered;
  });

  const share = useCallback(() => {
    const text = inView.current.entries.map((entry) => `${plainText(entry)}\n`).join('');
    if (text === '') return toastFailure('There are no lines to share');
    shareText(`${appName}-logs.txt`, text).catch(() => toastFailure('The lines could not be shared'));
  }, [appName]);

  return <FilterSheet filter={filter} processes={processes} onShare={share} actions={actions} />;
}
