import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { apiUrl } from "@/lib/api/address";
import { call } from "@/lib/api/call";
import { onReconnect, useConnection } from "@/lib/api/connection";
import { finishOfflineSignOut } from "@/lib/api/sign-in";
import { queryClient } from "@/lib/offline/query-cache";
import { health, serverTimeHeader } from "@/shared/contracts/service";

const probeEveryMs = 4_000;
const probeTimeoutMs = 10_000;

/** Any request records whether our server answered, so a failure needs no handling here. */
function probe(): void {
  call(health, {}, { background: true, timeout: probeTimeoutMs }).then(finishOfflineSignOut, () => undefined);
}

/** Keeps "online" true to whether our server answers, and refreshes what is on screen when it does again. */
export function watchNetwork(): () => void {
  // Unless told otherwise, netinfo asks a Google address.
  NetInfo.configure({
    reachabilityUrl: apiUrl(health.path),
    reachabilityTest: async (response) => response.headers.has(serverTimeHeader),
    useNativeReachability: false,
  });
  void finishOfflineSignOut();
  const timer = setInterval(() => {
    if (!useConnection.getState().online && focusManager.isFocused()) probe();
  }, probeEveryMs);
  const appState = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  const stops = [
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if ((isConnected !== false && isInternetReachable !== false) !== useConnection.getState().online) probe();
    }),
    // A browser's own online and offline events, which netinfo ignores where the Network Information API exists.
    onlineManager.subscribe(probe),
    onReconnect(() => void queryClient.invalidateQueries(undefined, { cancelRefetch: false })),
    () => clearInterval(timer),
    () => appState.remove(),
  ];
  return () => stops.forEach((stop) => stop());
}
