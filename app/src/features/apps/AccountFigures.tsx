import type { App } from '@heroku-management/contract';
import { memo, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Row';

const DAY_MS = 24 * 60 * 60 * 1000;

export const releasedInLastDay = (app: App, now: number): app is App & { releasedAt: string } =>
  app.releasedAt !== null && now - Date.parse(app.releasedAt) < DAY_MS;

export const AccountFigures = memo(function AccountFigures({
  apps,
  now,
}: {
  apps: App[];
  now: number;
}): ReactNode {
  const inMaintenance = apps.filter((app) => app.maintenance).length;
  return (
    <Card>
      <Row>
        <Figure label="Apps" value={apps.length} />
        <Figure label="Released, 24 h" value={apps.filter((app) => releasedInLastDay(app, now)).length} />
        <Figure label="In maintenance" value={inMaintenance} color={inMaintenance > 0 ? 'caution' : 'text'} />
      </Row>
    </Card>
  );
});
