import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { requestKey, type AskedTime } from "@/lib/allocation-times";
import { onReconnect } from "@/lib/api/connection";
import { isFinalRefusal } from "@/lib/api/errors";
import { translator } from "@/lib/i18n/language";
import { cacheAllocation } from "@/lib/offline/allocation-cache";
import { post } from "@/lib/offline/attendance-post";
import {
  loadEvents,
  removeAllEvents,
  removeEvent,
  storeEvent,
  type Act,
  type QueuedEvent,
} from "@/lib/offline/attendance-store";
import { awakeMsSince } from "@/lib/offline/attendance-time";
import { lastContactAt, serverNow } from "@/lib/server-clock";
import { onSignOut, useSession } from "@/lib/session";
import { sharedWhileHeld } from "@/lib/shared-while-held";

export type { QueuedEvent };

const retryEveryMs = 15_000;

type Subject = Pick<QueuedEvent, "allocationId" | "kind">;

interface Queue {
  userId?: string;
  /** In the order of the taps. */
  events: QueuedEvent[];
  /** The phone's storage refused an event, which therefore lasts only while the app is open. */
  storageFailed: boolean;
  /** For each allocation, the server's latest answer in this run of the app. */
  receipts: Record<string, Pick<QueuedEvent, "type" | "kind" | "serverMs"> & { refusal?: string }>;
}

const closed: Queue = { events: [], storageFailed: false, receipts: {} };

export const useAttendanceQueue = create<Queue>(() => closed);
const queue = useAttendanceQueue.getState;

/** Something that the professional believes done, and that the server has yet to get. */
export function isUnsent(event: QueuedEvent): boolean {
  return !event.refusedHere && !event.refusedByServer;
}

function change(userId: string, changes: (now: Queue) => Partial<Queue>): void {
  if (queue().userId === userId) useAttendanceQueue.setState(changes);
}

function hold(userId: string, held: QueuedEvent[]): void {
  change(userId, ({ events }) => {
    const byId = new Map([...events, ...held].map((event) => [event.eventId, event]));
    return { events: [...byId.values()].sort((a, b) => a.sequence - b.sequence) };
  });
}

async function keep(userId: string, event: QueuedEvent): Promise<void> {
  if (queue().userId !== userId) return;
  const storageFailed = await storeEvent(userId, { ...event, awakeMs: awakeMsSince(event) }).then(
    () => false,
    () => true,
  );
  change(userId, () => ({ storageFailed }));
  hold(userId, [event]);
}

/** An event that outlives a failed removal is sent once more, and gets the same answer. */
async function drop(userId: string, { eventId }: QueuedEvent): Promise<void> {
  await removeEvent(userId, eventId).catch(() => undefined);
  change(userId, ({ events }) => ({ events: events.filter((event) => event.eventId !== eventId) }));
}

/** A failed read is tried again before each sending. */
async function restore(userId: string): Promise<void> {
  const stored = await loadEvents(userId).catch(() => []);
  const unknown = stored.filter(({ eventId }) => !queue().events.some((event) => event.eventId === eventId));
  unknown.forEach(awakeMsSince);
  if (unknown.length > 0) hold(userId, unknown);
}

/** Answers whether our server decided the event. A 401 is about the token, not the event. */
async function deliver(userId: string, event: QueuedEvent): Promise<boolean> {
  let refusal: string | undefined;
  try {
    const allocation = await post(event);
    if (queue().userId === userId) await cacheAllocation(allocation);
  } catch (error) {
    if (!isFinalRefusal(error) || error.status === 401) return false;
    refusal = error.message;
  }
  const receipt = { type: event.type, kind: event.kind, serverMs: event.serverMs, refusal };
  change(userId, ({ receipts }) => ({ receipts: { ...receipts, [event.allocationId]: receipt } }));
  const surprising = refusal !== undefined && !event.refusedHere;
  const withoutPoint = event.type === "gps" ? { ...event, fix: {} } : event;
  await (surprising ? keep(userId, { ...withoutPoint, refusedByServer: refusal }) : drop(userId, event));
  return true;
}

/** An undecided event holds back the later ones of its own allocation only. */
async function sendInOrder(userId: string): Promise<void> {
  await restore(userId);
  const heldBack = new Set<string>();
  for (const event of queue().events.filter(({ refusedByServer }) => !refusedByServer)) {
    if (queue().userId !== userId || useSession.getState().account?.id !== userId) return;
    // She can withdraw a request while the round is under way.
    const isQueued = (): boolean => queue().events.some(({ eventId }) => eventId === event.eventId);
    if (!isQueued() || (!heldBack.has(event.allocationId) && (await deliver(userId, event)))) continue;
    heldBack.add(event.allocationId);
    if (isQueued()) await keep(userId, event);
  }
}

let currentRound = Promise.resolve();
let nextRound: Promise<void> | undefined;

/** Sends what is waiting, whatever the phone says of its network. Rounds never overlap, and at most one waits. */
export function sendQueue(): Promise<void> {
  nextRound ??= currentRound.then(() => {
    nextRound = undefined;
    const { userId } = queue();
    return userId ? sendInOrder(userId) : undefined;
  });
  currentRound = nextRound;
  return nextRound;
}

/** Forgets the server's refusals for an allocation, once they have been read or acted on. */
export async function dismissRefusals(allocationId: string): Promise<void> {
  const { userId, events } = queue();
  if (!userId) return;
  change(userId, ({ receipts: { [allocationId]: _, ...receipts } }) => ({ receipts }));
  const refused = events.filter((event) => event.allocationId === allocationId && event.refusedByServer);
  await Promise.all(refused.map((event) => drop(userId, event)));
}

/** Resolves once the event is on the phone. Only then does sending start. */
export async function enqueue(tap: Subject & Act & Pick<QueuedEvent, "refusedHere">): Promise<void> {
  const { userId, events } = queue();
  if (!userId) throw new Error("The attendance queue is not open.");
  const event: QueuedEvent = {
    ...tap,
    eventId: randomUUID(),
    sequence: (events.at(-1)?.sequence ?? 0) + 1,
    phoneMs: Date.now(),
    serverMs: serverNow().getTime(),
    awakeMs: 0,
    lastContactMs: lastContactAt()?.getTime(),
  };
  await keep(userId, event);
  await dismissRefusals(tap.allocationId);
  void sendQueue();
}

export function askForTime(request: Subject & { at: string; reason: string }): Promise<void> {
  return enqueue({ ...request, type: "request" });
}

/** A request that is still on the phone is never sent. */
export async function withdrawRequest(request: AskedTime): Promise<void> {
  const { userId, events } = queue();
  const unsent = events.find(({ eventId }) => eventId === request.eventId);
  if (userId && unsent) await drop(userId, unsent);
  const { allocationId, kind } = request;
  await enqueue({ type: "withdrawal", allocationId, kind, requestKey: requestKey(request) });
}

/** Opens one user's queue, and sends it now, on reconnecting and on a timer. Returns the function that closes it. */
export const openQueue = sharedWhileHeld((userId: string) => {
  useAttendanceQueue.setState({ ...closed, userId }, true);
  const timer = setInterval(sendQueue, retryEveryMs);
  const stops = [
    onReconnect(sendQueue),
    onSignOut({
      warning: () => {
        const count = queue().events.filter(isUnsent).length;
        return count > 0 ? translator.t("attendance.signOutWarning", { count }) : undefined;
      },
      cleanUp: (_account, end) => (end === "signed_out" ? removeAllEvents(userId) : undefined),
    }),
  ];
  void sendQueue();
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
    if (queue().userId === userId) useAttendanceQueue.setState(closed, true);
  };
});
