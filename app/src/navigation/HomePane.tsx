import type { App } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { AppList } from '../features/appList/AppList';
import { BrandHeader } from './BrandHeader';
import { goTo } from './goTo';
import { TabBar, type TabName } from './TabBar';

const openApp = ({ id, name }: App): void =>
  goTo({ name: 'AppDetail', params: { appName: name, appId: id } });

/** The app list between the header and the tabs: the first screen when compact, the side pane when regular. */
export function HomePane({
  activeTab,
  chosenApp,
}: {
  activeTab: TabName;
  chosenApp?: string | undefined;
}): ReactNode {
  return (
    <>
      <BrandHeader />
      <AppList chosenApp={chosenApp} onOpen={openApp} />
      <TabBar activeTab={activeTab} />
    </>
  );
}
