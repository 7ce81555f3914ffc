import type { App } from '@heroku-management/contract';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAge } from '../../services/time';
import { counted } from '../../services/words';
import { makeStyles, space, usePalette } from '../../theme';
import { releasedInLastDay } from './AccountFigures';
import { useDetail } from './api';
import { scalableProcesses } from './health';
import { MaintenanceBadge } from './MaintenanceBadge';

interface AppCardProps {
  app: App;
  chosen: boolean;
  now: number;
  onOpen: (app: App) => void;
}

export const AppCard = memo(function AppCard({ app, chosen, now, onOpen }: AppCardProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const inMaintenance = app.maintenance;
  const detail = useDetail(app.id, { skip: true }).value;
  const dynoCount =
    detail &&
    counted(
      scalableProcesses(detail.formation).reduce((total, { quantity }) => total + quantity, 0),
      'dyno',
    );
  const facts = [app.region, app.stack, dynoCount].filter(Boolean);
  // The list knows no app's health, and a fresh release is the best hint of where trouble began.
  const released = releasedInLastDay(app, now) && `Released ${formatAge(app.releasedAt, now)}`;
  const label = [app.name, ...facts, inMaintenance && 'Maintenance', released, chosen && 'shown']
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onOpen(app)}>
      <Card style={[styles.card, chosen && styles.chosen]}>
        <View style={styles.words}>
          <Text variant="heading">{app.name}</Text>
          <Row style={styles.badges}>
            <Text variant="caption" color="muted" style={styles.facts}>
              {facts.join(' · ')}
            </Text>
            {inMaintenance && <MaintenanceBadge />}
            {released && <Pill label={released} tone="neutral" />}
          </Row>
        </View>
        <Icon name="chevron-right" color={chosen ? palette.accentText : palette.muted} />
      </Card>
    </Touchable>
  );
});

const useStyles = makeStyles((palette) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  chosen: { borderColor: palette.accentText, boxShadow: `0 0 0 1px ${palette.accentText}` },
  words: { flex: 1, gap: 2 },
  badges: { rowGap: space.xs },
  // As tall as a badge, so that cards with and without one match.
  facts: { paddingVertical: 3 },
}));
