import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmProvider } from '../components/Confirm';
import { SheetHost } from '../components/Sheet';
import { useOfflineLabel } from '../session/store';

/** Keeps screens clear of the notch, and hosts their sheets and questions, which go when the session does. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const offlineLabel = useOfflineLabel();
  return (
    <SheetHost>
      <View style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <ConfirmProvider offlineLabel={offlineLabel}>{children}</ConfirmProvider>
      </View>
    </SheetHost>
  );
}
