import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '../styles/theme';

/** Pull to refresh, spinning only for a refresh that the user asked for. */
export function useRefreshControl(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[palette.primary]}
      tintColor={palette.primary}
      progressBackgroundColor={palette.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
