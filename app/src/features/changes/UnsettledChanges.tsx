import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAccountDispatch, useAccountSelector } from '../../account/store';
import { Banner } from '../../components/Banner';
import { space } from '../../theme';
import { isGone, useDetail } from '../apps/api';
import { changeUpdated, type Change } from './changesSlice';
import { describeIntent } from './intents';
import { isUnknowable, settleChange } from './outcomes';

/** Stands above every screen. It reads until each write's outcome is known, and says meanwhile which are not. */
export function UnsettledChanges(): ReactNode {
  const changes = useAccountSelector(
    (state) => state.changes.filter(({ outcome }) => outcome === 'unknown' || outcome === 'releasing'),
    shallowEqual,
  );
  return changes.map((change) => <UnsettledChange key={change.id} change={change} />);
}

function UnsettledChange({ change }: { change: Change }): ReactNode {
  const dispatch = useAccountDispatch();
  const isUnknown = change.outcome === 'unknown';
  const read = useDetail(change.appId, { isUrgent: isUnknown });
  const { value: detail, readAt, isCurrent } = read;
  const appIsGone = isGone(read);

  useEffect(() => {
    // A missing app has no release to follow, but it says nothing about whether a write was made.
    if (appIsGone && change.outcome === 'releasing')
      dispatch(changeUpdated({ id: change.id, outcome: 'done' }));
    else if (isCurrent && detail && readAt) dispatch(settleChange(change, detail, readAt));
  }, [dispatch, change, detail, readAt, isCurrent, appIsGone]);

  if (!isUnknown) return null;
  const isStuck = appIsGone || isUnknowable(change, detail);
  const obstacle = appIsGone
    ? 'Heroku does not find the app'
    : 'this sign-in may not read the releases to check';
  const next = isStuck ? `and ${obstacle}` : 'so the app is checking';
  const dismiss = (): unknown => dispatch(changeUpdated({ id: change.id, outcome: 'unknowable' }));
  return (
    <Banner
      tone="caution"
      icon="help-circle"
      title={`Outcome unknown on ${change.appName}`}
      message={`Your request to ${describeIntent(change.intent).toDo} got no clear answer, ${next}.`}
      action={isStuck ? { label: 'Dismiss', onPress: dismiss } : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.sm, marginTop: space.xs } });
