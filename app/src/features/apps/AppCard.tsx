import type { App } from '@heroku-management/contract';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { counted } from '../../services/words';
import { makeStyles, space, usePalette } from '../../theme';
import { totalDynos } from './dynoHealth';
import { MaintenanceBadge } from './MaintenanceBadge';
import { useCachedDetail, useInMaintenance } from './useApp';

interface AppCardProps {
  app: App;
  chosen: boolean;
  onOpen: (appName: string) => void;
}

export const AppCard = memo(function AppCard({ app, chosen, onOpen }: AppCardProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const inMaintenance = useInMaintenance(app);
  const detail = useCachedDetail(app.name);
  const dynoCount = detail && counted(totalDynos(detail.formation), 'dyno');
  const label = [
    app.name,
    app.region,
    app.stack,
    dynoCount,
    inMaintenance && 'Maintenance',
    chosen && 'shown',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onOpen(app.name)}>
      <Card style={[styles.card, chosen && styles.chosen]}>
        <View style={styles.words}>
          <Text variant="heading">{app.name}</Text>
          <Row>
            <Pill label={app.region} />
            <Pill label={app.stack} />
            {dynoCount && <Pill label={dynoCount} tone="neutral" />}
            {inMaintenance && <MaintenanceBadge />}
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
  words: { flex: 1, gap: space.sm },
}));
