import type { DetachedRunRequest } from '@heroku-management/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboard } from '../components/AboveKeyboard';
import { ClosedBanner } from '../features/console/ClosedBanner';
import { ConsoleHeader } from '../features/console/ConsoleHeader';
import { mayHaveDyno, type ConsoleState } from '../features/console/consoleState';
import { EndSession } from '../features/console/EndSession';
import { InputBar } from '../features/console/input/InputBar';
import { UnconfirmedLines } from '../features/console/input/UnconfirmedLines';
import { OptionsSheet } from '../features/console/OptionsSheet';
import { ScriptPreview, type Draft } from '../features/console/scripts/ScriptPreview';
import { BootProgress } from '../features/console/start/BootProgress';
import { StartForm } from '../features/console/start/StartForm';
import { useStart } from '../features/console/start/useStart';
import { TerminalPane } from '../features/console/terminal/TerminalPane';
import { useConsole } from '../features/console/useConsole';
import { useObserved } from '../services/Observable';
import { useLayout } from '../theme';

const DEFAULT_COMMAND = 'rails console';

function noteOnBlankTerminal({ phase, hasOutput, hasAllOutput }: ConsoleState): string | undefined {
  if (hasOutput) return undefined;
  if (phase === 'connected') return 'The command is running, and has printed nothing yet.';
  return hasAllOutput ? 'There is no output to show.' : undefined;
}

export function ConsoleScreen(): ReactNode {
  const { controller, consoles } = useConsole();
  const state = useObserved(controller);
  const starter = useStart(controller);
  const [request, setRequest] = useState<DetachedRunRequest>({ command: DEFAULT_COMMAND });
  const [draft, setDraft] = useState<Draft>();
  const [sheet, setSheet] = useState<'options' | 'end'>();
  const closeSheet = (): void => setSheet(undefined);
  const { short } = useLayout();
  const keyboard = useKeyboard();
  const homeBarHeight = useSafeAreaInsets().bottom;
  const { phase } = state;

  function cover(): ReactNode {
    if (draft)
      return <ScriptPreview controller={controller} draft={draft} onClose={() => setDraft(undefined)} />;
    if (phase === 'requesting' || phase === 'booting') {
      return (
        <BootProgress
          hasDyno={phase === 'booting'}
          startedAt={state.startedAt}
          onCancel={() => controller.end()}
        />
      );
    }
    return (
      phase === 'idle' && (
        <StartForm
          starter={starter}
          request={request}
          onChange={setRequest}
          consoles={consoles}
          onOpen={(session) => controller.open(session)}
        />
      )
    );
  }

  return (
    <View style={{ flex: 1, paddingBottom: phase === 'idle' && !draft ? 0 : homeBarHeight }}>
      <ConsoleHeader
        state={state}
        slim={short && keyboard.isOpen}
        onOptions={draft ? undefined : () => setSheet('options')}
        onEnd={() => setSheet('end')}
      />
      <TerminalPane link={controller.terminal} cover={cover()} note={noteOnBlankTerminal(state)} />
      {!(draft && phase === 'ended') && <ClosedBanner controller={controller} />}
      {/* The input stays mounted behind the preview, and so keeps its text. */}
      <View style={draft && styles.hidden}>
        {mayHaveDyno(state) ? (
          <InputBar controller={controller} connected={phase === 'connected'} onPreview={setDraft} />
        ) : (
          <UnconfirmedLines sentLines={controller.sentLines} onTakeBack={(text) => setDraft({ text })} />
        )}
      </View>
      <EndSession
        controller={controller}
        guardsLeaving={!draft}
        asked={sheet === 'end'}
        onAnswered={closeSheet}
      />
      {sheet === 'options' && (
        <OptionsSheet
          readTranscript={state.hasOutput ? () => controller.readTranscript() : undefined}
          onPreview={setDraft}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
