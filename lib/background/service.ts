import NetInfo from "@react-native-community/netinfo";
import { listenForAlerts } from "@/lib/alerts";
import { reconnectNow } from "@/lib/api/live";
import { endAvailability, useAvailability } from "@/lib/background/availability";
import { livePush } from "@/lib/device/live-push";
import { notifier } from "@/lib/device/notifier";
import { openQueue, sendQueue } from "@/lib/offline/attendance-queue";
import { serverNow, useServerClock } from "@/lib/server-clock";
import { useSession } from "@/lib/session";

const lookAtClockEveryMs = 30_000;

/** One long timer would end late, since a timer does not count the time for which the phone sleeps. */
function endIfDue(): void {
  const { until } = useAvailability.getState();
  if (!until || serverNow() >= until) void endAvailability();
}

/**
 * The work of Android's "available now". It holds the live connection and the attendance queue after the screens are
 * gone. React Native runs it as a headless task, which is also what keeps timers firing in the background.
 */
export async function stayAvailable(stopped: AbortSignal): Promise<void> {
  const { account } = useSession.getState();
  if (!account || !useAvailability.getState().until) return;
  const timer = setInterval(endIfDue, lookAtClockEveryMs);
  const stops = [
    listenForAlerts(livePush, notifier),
    openQueue(account.id),
    NetInfo.addEventListener(({ isConnected }) => {
      if (!isConnected) return;
      reconnectNow();
      void sendQueue();
    }),
    useServerClock.subscribe(endIfDue),
    () => clearInterval(timer),
  ];
  await new Promise((resolve) => stopped.addEventListener("abort", resolve));
  stops.forEach((stop) => stop());
  await endAvailability();
}
