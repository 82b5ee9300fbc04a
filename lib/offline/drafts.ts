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

async function store(changed: Record<string, unknown>): Promise<void> {
  if (!owner) return;
  drafts = { ...drafts, ...changed };
  await writeStored(storageKey(owner), drafts);
}

const writesName = (name: string): string => `writes of ${name}`;

/** Keeps `value` under `name`, or discards the draft and its keys when there is none. */
export function writeDraft(name: string, value: unknown): void {
  void store(
    value === undefined ? { [name]: undefined, [writesName(name)]: undefined } : { [name]: withoutPasswords(value) },
  );
}

/** A write that a form has sent, and its Idempotency-Key. */
export interface KeyedWrite {
  content: string;
  key: string;
}

export function writeOfDraft(name: string, target: string): KeyedWrite | undefined {
  return readDraft<Record<string, KeyedWrite>>(writesName(name))?.[target];
}

export function keepWriteOfDraft(name: string, target: string, write: KeyedWrite | undefined): Promise<void> {
  return store({ [writesName(name)]: { ...readDraft<object>(writesName(name)), [target]: write } });
}

export function closeDrafts(): void {
  owner = undefined;
  drafts = {};
}

export async function eraseDrafts(userId: string): Promise<void> {
  await writeStored(storageKey(userId), undefined);
}
