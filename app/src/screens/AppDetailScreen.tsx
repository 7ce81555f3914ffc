import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ageOf, NothingLoaded, ReadProblem, RefreshButton, usePullToRefresh } from '../account/ReadStatus';
import { useAccountSelector } from '../account/store';
import { EvenRow } from '../components/EvenRow';
import { ScreenHeader } from '../components/ScreenHeader';
import { useColumnStyle } from '../components/useColumnStyle';
import { useDetail } from '../features/apps/api';
import { AppActions } from '../features/apps/AppActions';
import { DynosCard } from '../features/apps/DynosCard';
import { healthOf } from '../features/apps/health';
import { MaintenanceCard } from '../features/apps/MaintenanceCard';
import { selectApp, useOpenApp } from '../features/apps/OpenApp';
import { ReleaseFigures } from '../features/apps/ReleaseFigures';
import { TitleCard } from '../features/apps/TitleCard';
import { OpenConsoleNotice } from '../features/console/OpenConsoleNotice';
import { useLayout } from '../theme';

/** The cards stand in two columns where each gets about a phone's width. */
const NARROWEST_COLUMN = 360;

export function AppDetailScreen(): ReactNode {
  const { id, name } = useOpenApp();
  const read = useDetail(id);
  const detail = read.value;
  const app = useAccountSelector((state) => selectApp(state, (each) => each.id === id));
  const health =
    detail && read.isCurrent
      ? healthOf(
          detail.dynos,
          detail.formation.some(({ type }) => type === 'web'),
        )
      : { label: 'Dynos unknown', worst: [] };
  const nothingLoaded = <NothingLoaded read={read} subject="this app" />;

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={ageOf(read) ?? (app && `${app.region} · ${app.stack}`)}
        hideBack={useLayout().regular}
      >
        <RefreshButton read={read} label="Refresh app" />
      </ScreenHeader>
      <ScrollView refreshControl={usePullToRefresh(read)} contentContainerStyle={useColumnStyle()}>
        <ReadProblem read={read} />
        {app ? (
          <EvenRow narrowest={NARROWEST_COLUMN}>
            <>
              <TitleCard app={app} health={health} />
              <AppActions dynos={detail?.dynos ?? []} />
              <OpenConsoleNotice />
              <MaintenanceCard app={app} />
            </>
            {detail ? (
              <>
                <ReleaseFigures detail={detail} />
                <DynosCard detail={detail} />
              </>
            ) : (
              nothingLoaded
            )}
          </EvenRow>
        ) : (
          nothingLoaded
        )}
      </ScrollView>
    </>
  );
}
