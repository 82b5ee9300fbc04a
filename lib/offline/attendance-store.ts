import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { point } from "@/shared/contracts/fields";
import { eventKinds } from "@/shared/rules/hours";

const anyEvent = z.object({
  eventId: z.string(),
  allocationId: z.string(),
  kind: z.enum(eventKinds),
  /** Orders the queue, which no clock can be trusted to do. */
  sequence: z.number(),
  /** The phone's own clock at the tap. */
  phoneMs: z.number(),
  /** The server's clock at the tap, as well as the phone knew it. */
  serverMs: z.number(),
  /** How long the app has been seen running since the tap, by a clock that nobody can set. */
  awakeMs: z.number(),
  lastContactMs: z.number().optional(),
  /** Why the phone refused it. It is sent all the same: the server keeps every event, and has the last word. */
  refusedHere: z.string().optional(),
  /** Why the server refused what the phone had accepted. It is sent no more, and is kept until it has been read. */
  refusedByServer: z.string().optional(),
});

const fix = z.object({ point: point.nullish(), accuracyM: z.number().nullish(), mocked: z.boolean().nullish() });

const act = z.union([
  // Version 0.1 queued nothing else, and stored no type.
  z.object({ type: z.literal("gps").default("gps"), fix }),
  z.object({ type: z.literal("request"), at: z.string(), reason: z.string() }),
  z.object({ type: z.literal("withdrawal"), requestKey: z.string() }),
]);
export type Act = z.output<typeof act>;

const queuedEvent = anyEvent.and(act);
export type QueuedEvent = z.output<typeof queuedEvent>;

// One key for each event, so that a failed read, a damaged entry or a second browser tab cannot cost another event.
// A shape that cannot read the older entries takes a new version here, and a reader for the old one.
const prefix = (userId: string): string => `attendance:${userId}:v1:`;

async function keysOf(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix(userId)));
}

function parsed(stored: string | null): QueuedEvent[] {
  try {
    return [queuedEvent.parse(JSON.parse(stored ?? ""))];
  } catch {
    return [];
  }
}

export async function loadEvents(userId: string): Promise<QueuedEvent[]> {
  const entries = await AsyncStorage.multiGet(await keysOf(userId));
  return entries.flatMap(([, stored]) => parsed(stored));
}

export function storeEvent(userId: string, event: QueuedEvent): Promise<void> {
  return AsyncStorage.setItem(prefix(userId) + event.eventId, JSON.stringify(event));
}

export function removeEvent(userId: string, eventId: string): Promise<void> {
  return AsyncStorage.removeItem(prefix(userId) + eventId);
}

export async function removeAllEvents(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysOf(userId));
}
