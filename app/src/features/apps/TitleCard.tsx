import type { App } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space, TOUCH_TARGET, usePalette } from '../../theme';
import type { Health } from './health';
import { MaintenanceBadge } from './MaintenanceBadge';

/** Always the same height, so that the buttons beneath do not move when the answer comes. */
export function TitleCard({ app, health }: { app: App; health: Health }): ReactNode {
  const palette = usePalette();
  const site = /^https?:\/\/(.+?)\/?$/.exec(app.webUrl ?? '');
  return (
    <Card testID="app-summary">
      <Row>
        <Pill label={health.label} tone={health.tone} icon="activity" />
        {app.maintenance && <MaintenanceBadge />}
      </Row>
      {site ? (
        <Touchable
          role="link"
          aria-label={site[1]}
          onPress={() => Linking.openURL(site[0])}
          style={styles.link}
        >
          <Text color="accent" numberOfLines={1} style={styles.address}>
            {site[1]}
          </Text>
          <Icon name="external-link" size={14} color={palette.accentText} />
        </Touchable>
      ) : (
        <Text color="muted">No web address</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    marginVertical: -space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  address: { flexShrink: 1 },
});
