import type { AppDetail } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EvenRow } from '../../components/EvenRow';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { formatAge, formatMoment } from '../../services/time';
import { useNow } from '../../services/useNow';

export function ReleaseFigures({ detail: { currentRelease, releasedAt } }: { detail: AppDetail }): ReactNode {
  const now = useNow();
  return (
    <EvenRow>
      <Card style={styles.card}>
        <Figure
          label="Current release"
          value={currentRelease ? `v${currentRelease.version}` : 'None'}
          note={currentRelease?.description}
        />
      </Card>
      <Card style={styles.card}>
        <Figure
          label="Last deploy"
          value={releasedAt ? formatAge(releasedAt, now) : 'Never'}
          note={releasedAt ? formatMoment(releasedAt, now) : undefined}
        />
      </Card>
    </EvenRow>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
