import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EvenRow } from '../../components/EvenRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ArmedButton } from '../../components/ArmedButton';
import { useOpenApp } from '../apps/OpenApp';
import type { ConsoleController } from './ConsoleController';
import { isTakenOver, mayHaveDyno } from './consoleState';
import { useObserved } from '../../services/Observable';

interface EndSessionProps {
  controller: ConsoleController;
  /** It is off while the script preview is open, since Back then closes that. */
  guardsLeaving: boolean;
  /** The user pressed End. Leaving the screen asks without that. */
  asked: boolean;
  onAnswered(): void;
}

/** Asks "End session?", and guards every way of leaving the screen with that question. */
export function EndSession({ controller, guardsLeaving, asked, onAnswered }: EndSessionProps): ReactNode {
  const appName = useOpenApp().name;
  const navigation = useNavigation();
  const state = useObserved(controller);
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(guardsLeaving && mayHaveDyno(state), ({ data }) => setLeaving(data.action));
  if (!asked && !leaving) return null;

  function stay(): void {
    setLeaving(undefined);
    onAnswered();
  }

  function proceed(): void {
    stay();
    if (leaving) navigation.dispatch(leaving);
  }

  function end(): void {
    void controller.end({ isLeaving: leaving !== undefined });
    proceed();
  }

  return (
    <Sheet title="End session?" onClose={stay}>
      <Text>{`This stops the console’s dyno on ${appName}.`}</Text>
      {state.busy && (
        <Banner tone="caution" message="A command is still running. Ending the session stops it." />
      )}
      {isTakenOver(state) && <Banner tone="caution" message="Another device or tab is using this console." />}
      <EvenRow>
        <Button label="Cancel" look="plain" onPress={stay} />
        <ArmedButton label="End session" look="danger" onPress={end} />
      </EvenRow>
      {leaving && (
        <View>
          <Button label="Leave it running" look="link" onPress={proceed} />
          <Text variant="caption" color="muted" style={{ textAlign: 'center' }}>
            A command carries on, and its output is kept for you. A console left at its prompt is stopped
            after a while.
          </Text>
        </View>
      )}
    </Sheet>
  );
}
