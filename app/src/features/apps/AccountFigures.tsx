import type { App } from '@heroku-management/contract';
import { memo, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Row';
import { useNow } from '../../services/useNow';

const DAY_MS = 24 * 60 * 60 * 1000;

export const AccountFigures = memo(function AccountFigures({ apps }: { apps: App[] }): ReactNode {
  const dayAgo = useNow() - DAY_MS;
  const inMaintenance = apps.filter((app) => app.maintenance).length;
  return (
    <Card>
      <Row>
        <Figure label="Apps" value={apps.length} />
        <Figure
          label="Released, 24 h"
          value={apps.filter(({ releasedAt }) => releasedAt && Date.parse(releasedAt) > dayAgo).length}
        />
        <Figure label="In maintenance" value={inMaintenance} color={inMaintenance > 0 ? 'caution' : 'text'} />
      </Row>
    </Card>
  );
});
