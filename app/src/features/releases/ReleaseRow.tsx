import type { Release } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoment } from '../../services/time';
import { space, usePalette, type Tone } from '../../theme';
import { whyNoRollback } from './useRollback';

const statusTones = new Map<string, Tone>([
  ['succeeded', 'healthy'],
  ['pending', 'caution'],
  ['failed', 'danger'],
]);

interface ReleaseRowProps {
  release: Release;
  isCurrentKnown: boolean;
  /** Undefined while no rollback can be sent. */
  onRollBack: ((release: Release) => void) | undefined;
}

export function ReleaseRow({ release, isCurrentKnown, onRollBack }: ReleaseRowProps): ReactNode {
  const palette = usePalette();
  const { version, description, userEmail, status, current } = release;
  const tone = statusTones.get(status);
  const offered = onRollBack !== undefined && !whyNoRollback(release);
  const byline = `${formatMoment(release.createdAt)} · ${userEmail}`;

  const card = (
    <Card accessible={!offered} testID={`release-v${version}`} style={styles.card}>
      <View style={styles.words}>
        <Row>
          <StatusDot tone={tone} />
          <Text variant="heading">{`v${version}`}</Text>
          <Text variant="caption" color={status === 'succeeded' ? 'muted' : (tone ?? 'muted')}>
            {status}
          </Text>
          {current &&
            (isCurrentKnown ? (
              <Pill label="Current" tone="healthy" icon="check" />
            ) : (
              <Pill label="Was current" />
            ))}
        </Row>
        <Text>{description}</Text>
        <Text variant="caption" color="muted">
          {byline}
        </Text>
      </View>
      {offered && <Icon name="rotate-ccw" color={palette.accentText} />}
    </Card>
  );

  if (!offered) return card;
  return (
    <Touchable
      aria-label={`v${version}, ${status}, ${description}, ${byline}. Roll back`}
      onPress={() => onRollBack(release)}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1, gap: space.xs },
});
