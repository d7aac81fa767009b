import { useState } from 'react';
import { useTheme } from '../components/ThemeContext.js';

/** Returns RefreshControl props that spin only for a pull, not for a background refetch. */
export function usePullToRefresh(refresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.card,
  };
}
