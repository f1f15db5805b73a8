import {useState} from 'react';
import {Platform, RefreshControl} from 'react-native';
import {useTheme} from 'styled-components/native';

/** The `refreshControl` of a scroll view. It spins only for a refresh that was pulled. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const {color} = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      colors={[color.brand]}
      tintColor={color.brand}
      progressBackgroundColor={color.surface}
      onRefresh={() => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      }}
    />
  );
}
