import type { AppDetail } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatAge, formatMoment, useNow } from '../../services/time';
import { space } from '../../theme';

export function ReleaseFigures({ detail: { currentRelease, releasedAt } }: { detail: AppDetail }): ReactNode {
  const now = useNow();
  const note = [currentRelease?.description, releasedAt && formatMoment(releasedAt, now)].filter(Boolean);
  return (
    <Card style={styles.card}>
      <Row>
        <Figure label="Current release" value={currentRelease ? `v${currentRelease.version}` : 'None'} />
        <Figure label="Last deploy" value={releasedAt ? formatAge(releasedAt, now) : 'Never'} />
      </Row>
      {note.length > 0 && (
        <Text variant="caption" color="muted">
          {note.join(' · ')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
