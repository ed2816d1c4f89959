import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAsyncAction } from '../../hooks';
import { useTheme } from '../theme/ThemeProvider';

/** Pull to refresh. It spins only for a pull, not for a live refetch. */
export function useRefreshControl(
  refetchData: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const refresh = useAsyncAction(async () => {
    await refetchData();
  });
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => void refresh.runAction()}
      tintColor={colors.secondary}
      colors={[colors.physical]}
      progressBackgroundColor={colors.card}
    />
  );
}
