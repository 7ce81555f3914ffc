import type { AppDetail, Dyno } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { OneLine } from '../../components/OneLine';
import { Row } from '../../components/Row';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import { formatAge, useNow } from '../../services/time';
import { makeStyles } from '../../theme';
import { inReadingOrder, scalableProcesses, toneOf } from './health';

export function DynosCard({ detail }: { detail: AppDetail }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const processes = scalableProcesses(detail.formation);
  return (
    <Card title="Dynos" icon="cpu">
      {processes.map(({ type, quantity, size }) => (
        <Row key={type} accessible testID={`formation-${type}`}>
          <OneLine style={styles.name}>{type}</OneLine>
          <Text variant="label">{`${quantity} × ${size}`}</Text>
        </Row>
      ))}
      {processes.length > 0 && <View style={styles.rule} />}
      {detail.dynos.length === 0 && <Text color="muted">No dynos are running.</Text>}
      {inReadingOrder(detail.dynos).map((dyno) => (
        <DynoRow key={dyno.id} dyno={dyno} now={now} />
      ))}
    </Card>
  );
}

function DynoRow({ dyno, now }: { dyno: Dyno; now: number }): ReactNode {
  const styles = useStyles();
  const tone = toneOf(dyno);
  return (
    <Row accessible testID={`dyno-${dyno.name}`}>
      <StatusDot tone={tone} />
      <OneLine variant="label" style={styles.name}>
        {dyno.name}
      </OneLine>
      <Text variant="caption" color="muted">
        {formatAge(dyno.updatedAt, now)}
      </Text>
      <Text variant="label" color={tone ?? 'muted'}>
        {dyno.state}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  rule: { height: 1, backgroundColor: palette.divider },
  name: { flex: 1, minWidth: 96 },
}));
