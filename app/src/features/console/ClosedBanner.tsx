import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { describeFailure } from '../../services/api/failure';
import { space } from '../../theme';
import type { ConsoleController } from './ConsoleController';
import { useObserved } from '../../services/Observable';

/** Says why a console is closed, and offers the way on. */
export function ClosedBanner({ controller }: { controller: ConsoleController }): ReactNode {
  const { phase, failure } = useObserved(controller);
  if (phase === 'ended') {
    return (
      <Banner
        tone={failure ? 'danger' : 'neutral'}
        // A time-out here is the backend's account of a limit, not a call that went unanswered.
        message={failure ? failure.message || describeFailure(failure) : 'The session has ended.'}
        action={{ label: 'New console', onPress: () => controller.dismiss() }}
        style={styles.banner}
      />
    );
  }
  if (phase !== 'detached') return null;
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

const styles = StyleSheet.create({ banner: { margin: space.sm } });
