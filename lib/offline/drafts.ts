// What a user has typed and not yet sent, kept so that a form comes back filled in after the app is killed.
import { readStored, writeStored } from "@/lib/offline/stored";

let owner: string | undefined;
let drafts: Record<string, unknown> = {};

const storageKey = (userId: string): string => `drafts:${userId}`;

function withoutPasswords(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value, (name, part: unknown) => (/password/i.test(name) ? undefined : part)));
}

export async function openDrafts(userId: string): Promise<void> {
  drafts = (await readStored(storageKey(userId))) ?? {};
  owner = userId;
}

export function readDraft<Value>(name: string): Value | undefined {
  return drafts[name] as Value | undefined;
}

/** Keeps `value` under `name`, or discards the draft when there is none. */
export function writeDraft(name: string, value: unknown): void {
  if (!owner) return;
  drafts = { ...drafts, [name]: value === undefined ? undefined : withoutPasswords(value) };
  void writeStored(storageKey(owner), drafts);
}

export function closeDrafts(): void {
  owner = undefined;
  drafts = {};
}

export async function eraseDrafts(userId: string): Promise<void> {
  await writeStored(storageKey(userId), undefined);
}
