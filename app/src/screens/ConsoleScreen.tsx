import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../components/useKeyboardHeight';
import { BootProgress } from '../features/console/start/BootProgress';
import { ClosedBanner } from '../features/console/ClosedBanner';
import { ConsoleHeader } from '../features/console/ConsoleHeader';
import { mayHaveDyno } from '../features/console/consoleState';
import { EndSession, endSession } from '../features/console/EndSession';
import { InputBar } from '../features/console/input/InputBar';
import { useObserved } from '../services/Observable';
import { OptionsSheet } from '../features/console/OptionsSheet';
import { StartForm } from '../features/console/start/StartForm';
import { bootStage } from '../features/console/statusWords';
import { TerminalPane } from '../features/console/terminal/TerminalPane';
import { TimeLimitWarning } from '../features/console/TimeLimitWarning';
import { useConsole } from '../features/console/useConsole';
import type { ScreenProps } from '../navigation/routes';
import { useLayout } from '../theme';

const DEFAULT_COMMAND = 'rails console';

export function ConsoleScreen({ route }: ScreenProps<'Console'>): ReactNode {
  const { appName } = route.params;
  const controller = useConsole(appName);
  const state = useObserved(controller);
  const [command, setCommand] = useState(DEFAULT_COMMAND);
  const [sheet, setSheet] = useState<'options' | 'end'>();
  const closeSheet = (): void => setSheet(undefined);
  const { short } = useLayout();
  const keyboardHeight = useKeyboardHeight();
  const homeBarHeight = useSafeAreaInsets().bottom;

  const stage = bootStage(state);
  const cover =
    state.phase === 'idle' ? (
      <StartForm
        controller={controller}
        appName={appName}
        command={command}
        onChangeCommand={setCommand}
        failure={state.failure}
      />
    ) : (
      stage !== undefined && (
        <BootProgress
          stage={stage}
          startedAt={state.startedAt}
          // Once connected, a command that prints nothing may be at work.
          onCancel={() => (state.phase === 'connected' ? setSheet('end') : endSession(controller))}
        />
      )
    );

  return (
    <View
      style={{ flex: 1, paddingBottom: Math.max(keyboardHeight, state.phase === 'idle' ? 0 : homeBarHeight) }}
    >
      <ConsoleHeader
        appName={appName}
        state={state}
        slim={short && keyboardHeight > 0}
        onOptions={() => setSheet('options')}
        onEnd={() => setSheet('end')}
      />
      <TimeLimitWarning state={state} />
      <TerminalPane link={controller.terminal} cover={cover} />
      <ClosedBanner controller={controller} />
      {mayHaveDyno(state) && (
        <InputBar controller={controller} appName={appName} connected={state.phase === 'connected'} />
      )}
      <EndSession controller={controller} appName={appName} asked={sheet === 'end'} onAnswered={closeSheet} />
      {sheet === 'options' && (
        <OptionsSheet
          appName={appName}
          readTranscript={state.hasOutput ? () => controller.terminal.readTranscript() : undefined}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
