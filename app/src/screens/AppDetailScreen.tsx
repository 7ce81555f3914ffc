import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EvenRow } from '../components/EvenRow';
import { ScreenHeader } from '../components/ScreenHeader';
import { useColumnStyle } from '../components/useColumnStyle';
import { AppActions } from '../features/apps/AppActions';
import { loadDetail, loadDynos } from '../features/apps/appThunks';
import { healthOf, isStarting } from '../features/apps/dynoHealth';
import { DynosCard } from '../features/apps/DynosCard';
import { MaintenanceCard } from '../features/apps/MaintenanceCard';
import { ReleaseFigures } from '../features/apps/ReleaseFigures';
import { TitleCard } from '../features/apps/TitleCard';
import { useApp, useCachedDetail } from '../features/apps/useApp';
import { useOfflineLabel } from '../features/connectivity/useOfflineLabel';
import { OpenConsoleNotice } from '../features/console/OpenConsoleNotice';
import { usePendingRelease } from '../features/releases/usePendingRelease';
import { NothingLoaded, RefreshButton, StaleBanner, updatingNote } from '../features/requests/ReadStatus';
import { usePolling } from '../features/requests/usePolling';
import { usePullToRefresh } from '../features/requests/usePullToRefresh';
import { useRead } from '../features/requests/useRead';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { useLayout } from '../theme';

/** The cards stand in two columns where each gets about a phone's width. */
const NARROWEST_COLUMN = 360;

export function AppDetailScreen({ route, navigation }: ScreenProps<'AppDetail'>): ReactNode {
  const { appName } = route.params;
  const app = useApp(appName);
  const detail = useCachedDetail(appName);
  const awaitsChange = useAppSelector((state) => state.apps.awaitedChange?.appName === appName);
  // A link may open a screen above this one, which still needs to know the app.
  const read = useRead(`detail:${appName}`, loadDetail(appName), () => true, useIsFocused() || !app);

  usePolling(`dynos:${appName}`, loadDynos(appName), awaitsChange || Boolean(detail?.dynos.some(isStarting)));
  usePendingRelease(appName);

  const updating = updatingNote(read, detail?.cachedAt);
  const unchecked = useOfflineLabel() !== undefined || read.failure ? 'Dynos unknown' : 'Checking dynos';
  const health = detail && !updating ? healthOf(detail) : { label: unchecked };
  const nothingLoaded = <NothingLoaded read={read} subject="this app" />;

  return (
    <>
      <ScreenHeader
        title={app?.name ?? appName}
        subtitle={updating ?? (app && `${app.region} · ${app.stack}`)}
        hideBack={useLayout().regular}
      >
        <RefreshButton read={read} label="Refresh app" />
      </ScreenHeader>
      <ScrollView refreshControl={usePullToRefresh(read)} contentContainerStyle={useColumnStyle()}>
        {detail && <StaleBanner read={read} cachedAt={detail.cachedAt} />}
        {app ? (
          <EvenRow narrowest={NARROWEST_COLUMN}>
            <>
              <TitleCard app={app} health={health} />
              <AppActions
                appName={appName}
                app={app}
                onOpen={(screen) => navigation.navigate(screen, { appName })}
              />
              <OpenConsoleNotice
                appName={appName}
                onOpen={() => navigation.navigate('Console', { appName })}
              />
              <MaintenanceCard appName={appName} app={app} />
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
