import type { ComponentProps, ReactNode } from 'react';
import { AccountScope } from '../account/AccountScope';
import { LockOffer } from '../features/lock/LockSetting';
import { Frame } from './Frame';
import { Shell } from './Shell';

export function SignedInApp(account: Omit<ComponentProps<typeof AccountScope>, 'children'>): ReactNode {
  return (
    <AccountScope {...account}>
      <Frame>
        <Shell />
        <LockOffer />
      </Frame>
    </AccountScope>
  );
}
