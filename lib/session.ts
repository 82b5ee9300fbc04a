import { create } from "zustand";
import { restoreFarewell } from "@/lib/farewell";
import { closeDrafts, eraseDrafts, openDrafts } from "@/lib/offline/drafts";
import { eraseQueryCache, openQueryCache } from "@/lib/offline/query-cache";
import { readStored, writeStored } from "@/lib/offline/stored";
import type { Role } from "@/shared/rules/vocabulary";

export interface Account {
  id: string;
  role: Role;
}

/** `signed_out` is the user's choice. After `expired` they are expected back, so their unsent work is kept. */
export type SessionEnd = "signed_out" | "expired";

interface Session {
  account?: Account;
  endedBy?: SessionEnd;
}

export const sessionStorageKey = "session";

/** Who is signed in. It is known without a network; the rest of their profile is in the query cache. */
export const useSession = create<Session>(() => ({}));

export interface SignOutDuty {
  /** A sentence on what signing out now would lose, if anything. */
  warning?: (account: Account) => string | undefined;
  cleanUp?: (account: Account, end: SessionEnd) => void | Promise<void>;
}

const duties = new Set<SignOutDuty>();

/** Lets a module that holds a user's data warn before sign-out and clean up after it. Returns the way to withdraw. */
export function onSignOut(duty: SignOutDuty): () => void {
  duties.add(duty);
  return () => void duties.delete(duty);
}

export function signOutWarnings(): string[] {
  const { account } = useSession.getState();
  return account ? [...duties].flatMap((duty) => duty.warning?.(account) ?? []) : [];
}

export async function beginSession(account: Account): Promise<void> {
  const current = useSession.getState().account;
  if (current?.id === account.id) return;
  if (current) await endSession("signed_out");
  await Promise.all([openQueryCache(account.id), openDrafts(account.id), writeStored(sessionStorageKey, account)]);
  useSession.setState({ account, endedBy: undefined });
}

export async function restoreSession(): Promise<void> {
  const account = await readStored<Account>(sessionStorageKey);
  await (account ? beginSession(account) : restoreFarewell());
}

export async function endSession(end: SessionEnd): Promise<void> {
  const { account } = useSession.getState();
  if (!account) return;
  const cleanUps = [...duties].map((duty) => duty.cleanUp);
  closeDrafts();
  useSession.setState({ account: undefined, endedBy: end });
  await Promise.allSettled([
    writeStored(sessionStorageKey, undefined),
    eraseQueryCache(account.id),
    end === "signed_out" && eraseDrafts(account.id),
    ...cleanUps.map(async (cleanUp) => cleanUp?.(account, end)),
  ]);
}
