import { sizeLabel, type AppDetail, type Dyno } from '@heroku-management/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Read } from '../../account/useRead';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListCell, RowButton, RowContent } from '../../components/ListCell';
import { OneLine } from '../../components/OneLine';
import { Row } from '../../components/Row';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAge, useNow } from '../../services/time';
import { counted } from '../../services/words';
import { useOfflineLabel } from '../../session/store';
import { space, TOUCH_TARGET, usePalette } from '../../theme';
import { DynoSheet, useRestart } from '../apps/DynoSheet';
import { inReadingOrder, isOneOff, scalableProcesses, toneOf } from '../apps/health';
import { useOpenApp } from '../apps/OpenApp';
import { describeSteps } from '../changes/intents';
import { useChanges } from '../changes/useChange';
import { scaledUp } from '../scale/scalePlan';
import { useScaling } from '../scale/useScaling';

const FIRST_DYNOS = 4;

export function DynosCard({ read }: { read: Read<AppDetail> }): ReactNode {
  const app = useOpenApp();
  const now = useNow();
  const offlineLabel = useOfflineLabel();
  const [showsAll, setShowsAll] = useState(false);
  const [chosen, setChosen] = useState<string>();
  const { dynos = [], formation = [] } = read.value ?? {};
  const { state, restart } = useRestart(dynos);
  const hasNothingToRestart = read.isCurrent && dynos.every(isOneOff);
  const isShortened = !showsAll && dynos.length > FIRST_DYNOS + 1;

  const rows = [
    <View key="title" style={styles.title}>
      <Row style={styles.titleRow}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.grows}>
          Dynos
        </Text>
        <Button
          label="Restart"
          look="link"
          busy={state.busy}
          blockedBy={state.blockedBy ?? (hasNothingToRestart ? 'No dynos' : undefined)}
          onPress={() => restart()}
          style={styles.link}
        />
        <Button
          label="Scale"
          look="link"
          blockedBy={offlineLabel}
          onPress={() => app.open('Scale')}
          style={styles.link}
        />
      </Row>
      <Row>
        {scalableProcesses(formation).map(({ type, quantity, size }) => (
          <Text
            key={type}
            testID={`formation-${type}`}
            variant="caption"
            color="muted"
            style={styles.process}
          >
            {`${type} ${quantity} × ${sizeLabel(size, app)}`}
          </Text>
        ))}
      </Row>
    </View>,
    ...inReadingOrder(dynos, isShortened ? FIRST_DYNOS : Infinity).map((dyno) => (
      <DynoRow
        key={dyno.name}
        dyno={dyno}
        now={now}
        isCurrent={read.isCurrent}
        onPress={() => setChosen(dyno.name)}
      />
    )),
  ];
  if (isShortened) {
    const title = `Show all ${counted(dynos.length, 'dyno')}`;
    rows.push(<RowButton key="all" title={title} icon="chevron-down" onPress={() => setShowsAll(true)} />);
  }
  const up = scaledUp(useChanges(app.id), formation);
  if (up) rows.push(<ScaledUpRow key="scaledUp" {...up} now={now} isCurrent={read.isCurrent} />);

  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
      {chosen && <DynoSheet name={chosen} onClose={() => setChosen(undefined)} />}
    </View>
  );
}

interface RowProps {
  now: number;
  isCurrent: boolean;
}

function DynoRow({
  dyno,
  now,
  isCurrent,
  onPress,
}: RowProps & { dyno: Dyno; onPress: () => void }): ReactNode {
  const tone = isCurrent ? toneOf(dyno) : undefined;
  const age = isCurrent && formatAge(dyno.updatedAt, now).replace(' ago', '');
  const state = isCurrent ? dyno.state : `was ${dyno.state}`;
  return (
    <Touchable
      testID={`dyno-${dyno.name}`}
      aria-label={[dyno.name, state, age].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.dyno}
    >
      <StatusDot tone={tone} />
      <OneLine variant="label" style={styles.name}>
        {dyno.name}
      </OneLine>
      <Text color={tone === 'danger' ? tone : 'muted'}>{state}</Text>
      {age && (
        <Text variant="caption" color="muted">
          {age}
        </Text>
      )}
      <Icon name="chevron-right" color={usePalette().muted} />
    </Touchable>
  );
}

function ScaledUpRow({
  at,
  stepsBack,
  now,
  isCurrent,
}: RowProps & NonNullable<ReturnType<typeof scaledUp>>): ReactNode {
  const app = useOpenApp();
  const { state, scale } = useScaling();
  return (
    <RowContent title={`Scaled up ${formatAge(at, now)}`} note={`From ${describeSteps(stepsBack, app, ' ')}`}>
      <Button
        label="Scale back"
        look="link"
        {...state}
        disabled={!isCurrent}
        onPress={() => scale(stepsBack, { alwaysAsk: true })}
        style={[styles.link, styles.lastLink]}
      />
    </RowContent>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.xs, paddingBottom: space.sm },
  titleRow: { gap: space.xs },
  grows: { flexGrow: 1 },
  link: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, paddingHorizontal: space.md, paddingVertical: 0 },
  lastLink: { marginRight: -space.md },
  process: { marginRight: space.xs, marginTop: -space.xs },
  dyno: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  name: { flex: 1, minWidth: 72 },
});
