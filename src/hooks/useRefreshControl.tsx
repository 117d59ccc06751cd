import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../theme';

const indicatorColors = [colors.primary];

/** Returns a scroll view's refreshControl, which spins only for a refresh that the user pulled. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={indicatorColors}
      tintColor={colors.primary}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
