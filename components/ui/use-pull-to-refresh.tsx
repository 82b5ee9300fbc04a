import { useState, type ReactElement } from "react";
import { Platform, RefreshControl, type RefreshControlProps } from "react-native";
import { useColors } from "./theme";

type Refresh = { refreshing: boolean; refresh: () => void; control: ReactElement<RefreshControlProps> | undefined };

/** Spins only for a refresh that the user asked for, never for one in the background. */
export function usePullToRefresh(onRefresh: (() => unknown) | undefined): Refresh {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void Promise.allSettled([onRefresh?.()]).then(() => setRefreshing(false));
  }

  const control =
    onRefresh && Platform.OS !== "web" ? (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ) : undefined;
  return { refreshing, refresh, control };
}
