import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { apiUrl } from "@/lib/api/address";
import { call } from "@/lib/api/call";
import { onReconnect } from "@/lib/api/connection";
import { isFinalRefusal } from "@/lib/api/errors";
import { authorised } from "@/lib/api/tokens";
import { readAnswer, send } from "@/lib/api/transport";
import { translator } from "@/lib/i18n/language";
import { loadEvents, removeAllEvents, removeEvent, storeEvent, type QueuedEvent } from "@/lib/offline/attendance-store";
import { awakeMsSince, clockWentBack, sentTimes } from "@/lib/offline/attendance-time";
import { lastContactAt, serverNow } from "@/lib/server-clock";
import { onSignOut, useSession } from "@/lib/session";
import type { Allocation } from "@/shared/contracts/allocations";
import { checkIn, checkOut } from "@/shared/contracts/attendance";
import { health } from "@/shared/contracts/service";

export type { QueuedEvent };

const retryEveryMs = 15_000;

/** The server dates an event from its receipt, so a request that hangs is better sent afresh. */
const sendTimeoutMs = 20_000;

interface Queue {
  userId?: string;
  /** In the order of the taps. */
  events: QueuedEvent[];
  /** The phone's storage refused an event, which therefore lasts only while the app is open. */
  storageFailed: boolean;
  /** For each allocation, the server's latest answer in this run of the app. */
  receipts: Record<string, Pick<QueuedEvent, "kind" | "serverMs"> & { refusal?: string }>;
  onAccepted?: (allocation: Allocation) => Promise<void>;
}

const closed: Queue = { events: [], storageFailed: false, receipts: {} };

export const useAttendanceQueue = create<Queue>(() => closed);
const queue = useAttendanceQueue.getState;

/** A check-in or check-out that the professional believes made, and that the server has yet to get. */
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

/** Not through `call`: the elapsed time is measured anew for each attempt, after any refresh of the token. */
async function post(event: QueuedEvent): Promise<Allocation> {
  if (clockWentBack(event)) await call(health, {}, { background: true, timeout: sendTimeoutMs });
  const { method, path } = event.kind === "check_in" ? checkIn : checkOut;
  const request = { method, url: apiUrl(path, { id: event.allocationId }), background: true, timeout: sendTimeoutMs };
  return authorised(async (headers) => {
    const data = { eventId: event.eventId, ...event.fix, ...sentTimes(event) };
    return readAnswer(await send({ ...request, headers, data })) as Allocation;
  });
}

/** Answers whether our server decided the event. A 401 is about the token, not the event. */
async function deliver(userId: string, event: QueuedEvent): Promise<boolean> {
  let refusal: string | undefined;
  try {
    const allocation = await post(event);
    if (queue().userId === userId) await queue().onAccepted?.(allocation);
  } catch (error) {
    if (!isFinalRefusal(error) || error.status === 401) return false;
    refusal = error.message;
  }
  const receipt = { kind: event.kind, serverMs: event.serverMs, refusal };
  change(userId, ({ receipts }) => ({ receipts: { ...receipts, [event.allocationId]: receipt } }));
  const surprising = refusal !== undefined && !event.refusedHere;
  await (surprising ? keep(userId, { ...event, fix: {}, refusedByServer: refusal }) : drop(userId, event));
  return true;
}

/** An undecided event holds back the later ones of its own allocation only. */
async function sendInOrder(userId: string): Promise<void> {
  await restore(userId);
  const heldBack = new Set<string>();
  for (const event of queue().events.filter(({ refusedByServer }) => !refusedByServer)) {
    if (queue().userId !== userId || useSession.getState().account?.id !== userId) return;
    if (!heldBack.has(event.allocationId) && (await deliver(userId, event))) continue;
    heldBack.add(event.allocationId);
    await keep(userId, event);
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
export async function enqueue(tap: Pick<QueuedEvent, "allocationId" | "kind" | "fix" | "refusedHere">): Promise<void> {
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

/** Opens one user's queue, and sends it now, on reconnecting and on a timer. Returns the function that closes it. */
export function openQueue(userId: string, onAccepted: Queue["onAccepted"]): () => void {
  useAttendanceQueue.setState({ ...closed, userId, onAccepted }, true);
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
    useAttendanceQueue.setState(closed, true);
  };
}
