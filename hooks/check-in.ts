import { useRef, useState } from "react";
import { useFreshFix, useLiveFix, type Fix, type LocationProblem } from "@/hooks/location";
import { attendanceOf } from "@/lib/allocation-times";
import { refusalMessage } from "@/lib/i18n/language";
import {
  dismissRefusals,
  enqueue,
  isUnsent,
  useAttendanceQueue,
  type QueuedEvent,
} from "@/lib/offline/attendance-queue";
import { serverNow } from "@/lib/server-clock";
import type { Allocation } from "@/shared/contracts/allocations";
import { judgeEvent } from "@/shared/rules/attendance";
import type { EventKind } from "@/shared/rules/hours";
import type { Point } from "@/shared/rules/vocabulary";

export { dismissRefusals };

export interface Clocking {
  /** The latest position, for the distance on screen. A tap never uses it. */
  fix?: Fix;
  problem?: LocationProblem;
  retryLocation: () => void;
  isLocating: boolean;
  tap: (kind: EventKind) => Promise<void>;
}

/** The position on the Check-in screen, and its two taps: a fresh fix, the server's own rule at once, then the queue. */
export function useClocking(
  allocation: Allocation,
  { home, following }: { home?: Point; following: boolean },
): Clocking {
  const { site } = allocation.shift;
  const live = useLiveFix({ site: site.point, home }, following);
  const locate = useFreshFix({ site: site.point, home });
  const [tapProblem, setTapProblem] = useState<LocationProblem>();
  const [isLocating, setLocating] = useState(false);
  const tapped = useRef(false);

  async function record(kind: EventKind): Promise<void> {
    const { fix = {}, problem } = await locate();
    const now = serverNow();
    const event = { kind, fix, at: now, queued: false };
    const { refusal } = judgeEvent(attendanceOf(allocation), site, event, now);
    // After the end a check-out needs no fix. Any other time, its help says more than "not precise enough".
    if (problem && refusal?.code === "poor_accuracy") return setTapProblem(problem);
    await enqueue({
      type: "gps",
      allocationId: allocation.id,
      kind,
      fix,
      refusedHere: refusal && refusalMessage(refusal),
    });
  }

  async function tap(kind: EventKind): Promise<void> {
    if (tapped.current) return;
    tapped.current = true;
    setLocating(true);
    setTapProblem(undefined);
    await record(kind).finally(() => {
      tapped.current = false;
      setLocating(false);
    });
    if (live.problem) live.retry();
  }

  function retryLocation(): void {
    setTapProblem(undefined);
    live.retry();
  }

  // A live fix shows that permission has since been given, but not that the next tap will find a signal.
  const standing = live.fix && tapProblem !== "timeout" ? undefined : tapProblem;
  return { fix: live.fix, problem: standing ?? live.problem, retryLocation, isLocating, tap };
}

/** What the professional did, as her screens name it. */
type Deed = EventKind | "request" | "withdrawal";

const deedOf = ({ type, kind }: Pick<QueuedEvent, "type" | "kind">): Deed => (type === "gps" ? kind : type);

export type Delivery = { deed: Deed; at: Date } & (
  { state: "saved" | "only_in_memory" | "received" } | { state: "refused"; message: string }
);

/** What became of her latest deed on an allocation. A refusal is told before whatever she did after it. */
export function useDelivery(allocationId: string): Delivery | undefined {
  const { events, receipts, storageFailed } = useAttendanceQueue();
  const own = events.filter((event) => event.allocationId === allocationId);
  const told = own.find((event) => event.refusedByServer) ?? own.at(-1);
  const receipt = receipts[allocationId];
  const latest = told ?? receipt;
  if (!latest) return undefined;
  const about = { deed: deedOf(latest), at: new Date(latest.serverMs) };
  if (told && isUnsent(told)) return { ...about, state: storageFailed ? "only_in_memory" : "saved" };
  const message = told ? (told.refusedByServer ?? told.refusedHere) : receipt?.refusal;
  return message ? { ...about, state: "refused", message } : { ...about, state: "received" };
}

/** The first event that the phone accepted and the server then refused, which the professional may not have seen. */
export function useLateRefusal(): { allocationId: string; deed: Deed; message: string } | undefined {
  const event = useAttendanceQueue((queue) => queue.events.find(({ refusedByServer }) => refusedByServer));
  if (!event?.refusedByServer) return undefined;
  return { allocationId: event.allocationId, deed: deedOf(event), message: event.refusedByServer };
}

export function useHasUnsent(): boolean {
  return useAttendanceQueue(({ events }) => events.some(isUnsent));
}
