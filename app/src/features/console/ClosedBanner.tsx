import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccountDispatch } from '../../account/store';
import { ArmedButton } from '../../components/ArmedButton';
import { Banner } from '../../components/Banner';
import { EvenRow } from '../../components/EvenRow';
import { Text } from '../../components/Text';
import { describeFailure, failureOf } from '../../services/api/failure';
import { useObserved } from '../../services/Observable';
import { formatMoment } from '../../services/time';
import { space } from '../../theme';
import { stopConsole } from './api';
import type { ConsoleController } from './ConsoleController';
import { endedBadly } from './consoleState';
import { withoutValues } from './start/recentCommands';

/** Says why a console is closed, and offers what can be done next. */
export function ClosedBanner({ controller }: { controller: ConsoleController }): ReactNode {
  const { phase, failure } = useObserved(controller);
  if (phase === 'ended') return <Ending controller={controller} />;
  if (phase !== 'disconnected') return null;
  const linkDropped = !failure || failure.kind === 'unreachable';
  return (
    <Banner
      tone="caution"
      icon={linkDropped ? 'wifi-off' : undefined}
      message={
        linkDropped ? 'The link dropped. A running command carries on without it.' : describeFailure(failure)
      }
      action={{ label: 'Reattach', onPress: () => controller.attach() }}
      style={styles.banner}
    />
  );
}

function Ending({ controller }: { controller: ConsoleController }): ReactNode {
  const dispatch = useAccountDispatch();
  const { session, failure, hasAllOutput } = useObserved(controller);
  const [isStopping, setStopping] = useState(false);
  if (!session) return null;
  const { command, ending, endedAt, dyno } = session;
  // Until the backend has been asked, only the socket's end frame says why the console ended.
  const cause = hasAllOutput ? failure : undefined;

  const stopAgain = async (): Promise<void> => {
    setStopping(true);
    await dispatch(stopConsole(session)).catch(failureOf);
    setStopping(false);
  };

  return (
    <ScrollView style={styles.ending} contentContainerStyle={styles.endingContent}>
      {command !== '' && (
        <Text variant="mono" color="muted" numberOfLines={2}>
          {withoutValues(command)}
        </Text>
      )}
      <Banner
        tone={cause || endedBadly(session) ? 'danger' : 'neutral'}
        title={endedAt ? `Ended at ${formatMoment(endedAt)}` : undefined}
        message={ending?.message ?? (cause?.message || 'The console closed.')}
      />
      {ending?.dynoState === 'may_be_running' && (
        <Banner
          tone="caution"
          message={`${dyno ? `The dyno ${dyno}` : 'Its dyno'} may still be running, and costing money.`}
          action={dyno ? { label: 'Stop it', onPress: stopAgain, disabled: isStopping } : undefined}
        />
      )}
      {failure && !hasAllOutput && (
        <Banner
          tone="caution"
          icon="wifi-off"
          message="Some of the output has not arrived."
          action={{ label: 'Load the rest', onPress: () => controller.attach() }}
        />
      )}
      {/* These take the place of the keys without warning, so a tap that was meant for a key must not reach them. */}
      <EvenRow>
        <ArmedButton label="Dismiss" look="plain" onPress={() => controller.close({ dismiss: true })} />
        <ArmedButton label="New console" onPress={() => controller.close()} />
      </EvenRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { margin: space.sm },
  ending: { flexGrow: 0, maxHeight: '60%' },
  endingContent: { gap: space.sm, padding: space.sm },
});
