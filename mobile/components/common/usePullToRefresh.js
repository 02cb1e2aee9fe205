import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../styles';

/** A RefreshControl that spins until `onRefresh` settles, and never for a refetch in the background. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
