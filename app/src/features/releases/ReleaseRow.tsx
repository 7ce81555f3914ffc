import type { Release } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoment } from '../../services/time';
import { space, usePalette, type Tone } from '../../theme';
import { useCommitSubject } from './api';
import { whyNoRollback } from './history';

const statusTones = new Map<string, Tone>([
  ['succeeded', 'healthy'],
  ['pending', 'caution'],
  ['failed', 'danger'],
]);

interface ReleaseRowProps {
  release: Release;
  isInView: boolean;
  isCurrentKnown: boolean;
  /** The version that someone rolled back to from this release. */
  rolledBackTo: number | undefined;
  /** Undefined while no rollback can be sent. */
  onRollBack: (() => void) | undefined;
  onShowOutput: () => void;
}

export function ReleaseRow({
  release,
  isInView,
  isCurrentKnown,
  rolledBackTo,
  onRollBack,
  onShowOutput,
}: ReleaseRowProps): ReactNode {
  const palette = usePalette();
  const { version, description, userEmail, status, current } = release;
  const subject = useCommitSubject(release, isInView);
  const tone = statusTones.get(status);
  const whyNot = whyNoRollback(release);
  const commit = subject && description.replace(/^Deploy /, '');
  const mark = rolledBackTo !== undefined && `Rolled back to v${rolledBackTo}`;
  const byline = `${formatMoment(release.createdAt)} · ${userEmail}`;
  const action =
    status === 'failed' && release.hasOutput
      ? ({ label: 'Show output', icon: 'file-text', onPress: onShowOutput } as const)
      : onRollBack && !whyNot && ({ label: 'Roll back', icon: 'rotate-ccw', onPress: onRollBack } as const);

  const row = (
    <View accessible={!action} testID={`release-v${version}`} style={styles.row}>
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
          {mark && <Pill label={mark} tone="caution" />}
          {commit && (
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.commit}>
              {commit}
            </Text>
          )}
        </Row>
        {/* A subject takes the description's one line, so that no row moves when it arrives. */}
        <Text numberOfLines={subject ? 1 : undefined}>{subject ?? description}</Text>
        <Text variant="caption" color="muted">
          {byline}
        </Text>
        {whyNot && !current && <Text variant="caption" color="muted">{`No rollback: ${whyNot}.`}</Text>}
      </View>
      <View style={styles.icon}>{action && <Icon name={action.icon} color={palette.accentText} />}</View>
    </View>
  );

  if (!action) return row;
  const label = [`v${version}`, status, mark, commit, subject ?? description, byline];
  return (
    <Touchable aria-label={`${label.filter(Boolean).join(', ')}. ${action.label}`} onPress={action.onPress}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
  words: { flex: 1, gap: 2 },
  commit: { flex: 1, minWidth: 0, textAlign: 'right' },
  icon: { width: 18 },
});
