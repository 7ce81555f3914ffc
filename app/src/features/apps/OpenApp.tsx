import type { App } from '@heroku-management/contract';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { cachedReadings, storeReadings } from '../../account/api';
import { NothingLoaded } from '../../account/ReadStatus';
import { useAccountDispatch, useAccountSelector, type AccountState } from '../../account/store';
import { useRead, type Read } from '../../account/useRead';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ShownAppContext } from '../../components/StagePill';
import type { OfApp, Place, ShellRoutes } from '../../navigation/routes';
import { useLayout } from '../../theme';
import { appDetail, appList, appNamed, appPermissions, isGone, useDetail, useStages } from './api';

type ChildScreen = Exclude<keyof ShellRoutes, 'Apps' | 'Settings' | 'AppDetail'>;

export interface OpenAppValue extends Pick<App, 'id' | 'name' | 'inShieldSpace'> {
  stage: string | undefined;
  /** Says so, where Heroku has said that the user may look at the app and not change it. */
  viewOnlyLabel: string | undefined;
  /** Opens another screen of this app. */
  open<Name extends ChildScreen>(screen: Name, params?: Omit<ShellRoutes[Name], keyof OfApp>): void;
}

const OpenAppContext = createContext<OpenAppValue | undefined>(undefined);

/** The app that this screen is about. Reads, writes and sockets all go by its id. */
export function useOpenApp(): OpenAppValue {
  const app = use(OpenAppContext);
  if (!app) throw new Error('useOpenApp is for the screens of an app');
  return app;
}

/** The newest that the cache knows of an app, from the list or from its own detail. */
export function selectApp(state: AccountState, isWanted: (app: App) => boolean): App | undefined {
  const listed = cachedReadings(state, appList).map(({ value, readAt }) => ({
    app: value.find(isWanted),
    readAt,
  }));
  const opened = cachedReadings(state, appDetail).map(({ value, readAt }) => ({
    app: [value].find(isWanted),
    readAt,
  }));
  return [...opened, ...listed].filter(({ app }) => app).sort((a, b) => b.readAt - a.readAt)[0]?.app;
}

/**
 * Stands around each screen of an app. A link gives only a name, which Heroku turns into the app's id once. Until it
 * has, the cache's app of that name is shown. Afterwards the screen stays with that id, whatever becomes of the name.
 */
export function OpenApp({ appName, appId, children }: OfApp & { children: ReactNode }): ReactNode {
  const dispatch = useAccountDispatch();
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, OfApp>>>();
  const lookUp = useRead(appNamed, appName, { skip: appId !== undefined });
  const { value, readAt = 0 } = lookUp;
  const found = appId === undefined && lookUp.isCurrent ? value : undefined;

  useEffect(() => {
    if (!found) return;
    dispatch(
      storeReadings(appDetail, [{ argument: { app: found.id }, value: found, readAt, writesSeen: 0 }]),
    );
    for (const { key, params } of navigation.getState().routes as (Place & { key: string })[]) {
      if (params) navigation.dispatch({ ...CommonActions.setParams({ appId: found.id }), source: key });
    }
  }, [dispatch, navigation, found, readAt]);

  const isWanted = (app: App): boolean => (appId ? app.id === appId : app.name === appName);
  const id = useAccountSelector((state) => appId ?? selectApp(state, isWanted)?.id);
  const name = useAccountSelector((state) => selectApp(state, isWanted)?.name) ?? appName;
  const inShieldSpace = useAccountSelector((state) => selectApp(state, isWanted)?.inShieldSpace);
  const stages = useStages();
  const stage = stages.value ? stages.value[id ?? ''] : stages.failure && 'stage unknown';
  const permissions = useRead(appPermissions, { app: id ?? '' }, { skip: !id, reuseMs: 3_600_000 });
  const viewOnlyLabel = permissions.value?.viewOnly && !permissions.failure ? 'View only' : undefined;
  // A permission can be granted in the middle of an incident, so a no is soon asked about again.
  useRead(appPermissions, { app: id ?? '' }, { skip: !viewOnlyLabel, everyMs: 30_000 });
  const app = useMemo(
    (): OpenAppValue | undefined =>
      id === undefined
        ? undefined
        : {
            id,
            name,
            inShieldSpace,
            stage,
            viewOnlyLabel,
            open: (screen, params) => navigation.navigate(screen as string, { ...params, appName, appId }),
          },
    [navigation, appName, appId, id, name, inShieldSpace, stage, viewOnlyLabel],
  );

  const wasGone = isGone(useDetail(id ?? '', { skip: true }));
  if (!app || (appId === undefined && isGone(lookUp))) return <NoApp name={name} read={lookUp} />;
  return (
    <OpenAppContext key={id} value={app}>
      {wasGone && <GoneApp {...app} />}
      {/* The screen is only hidden, so that a wrong 404 does not cost the user's edits. */}
      <View style={{ flex: 1, display: wasGone ? 'none' : 'flex' }}>
        <ShownAppContext value={app}>{children}</ShownAppContext>
      </View>
    </OpenAppContext>
  );
}

/** Goes on reading, so that a wrong 404 mends itself. */
function GoneApp({ id, name }: OpenAppValue): ReactNode {
  return <NoApp name={name} read={useDetail(id)} />;
}

function NoApp({ name, read }: { name: string; read: Read }): ReactNode {
  return (
    <>
      <ScreenHeader title={name} hideBack={useLayout().regular} />
      <NothingLoaded read={read} subject="this app" />
    </>
  );
}
