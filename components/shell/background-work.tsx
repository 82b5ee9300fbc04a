import type { ReactElement } from "react";
import { LiveAlerts } from "@/components/notifications/live-alerts";
import { Afterwards } from "@/components/ui/afterwards";
import { useAttendanceSync } from "@/hooks/attendance";

/** Draws nothing. It runs on every screen while someone is signed in. */
export function BackgroundWork(): ReactElement {
  useAttendanceSync();
  return (
    <Afterwards>
      <LiveAlerts />
    </Afterwards>
  );
}
