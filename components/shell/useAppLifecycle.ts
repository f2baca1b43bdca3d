import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { AppStore } from '@/lib/store/createAppStore';

/** Starts loading the stored records, and reports moves between foreground and background. */
export function useAppLifecycle({ actions }: AppStore): void {
  useEffect(() => {
    void actions.loadStartupRecords();
    // "inactive", as under the iOS Control Center, still counts as the foreground.
    const subscription = AppState.addEventListener('change', (status) =>
      actions.setForeground(status !== 'background'),
    );
    return () => subscription.remove();
  }, [actions]);
}
