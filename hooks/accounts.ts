import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use, useEffect, useState } from "react";
import { useRead } from "@/hooks/requests";
import { call } from "@/lib/api/call";
import { enter, enterWithPassword, leave } from "@/lib/api/sign-in";
import { signOutWarnings, useSession } from "@/lib/session";
import { readMe, signUp, type Me, type signIn } from "@/shared/contracts/accounts";
import type { Written } from "@/shared/contracts/route";

/** Filled by the guards, which show no screen until the user is known. */
export const MeContext = createContext<Me | undefined>(undefined);

export function useMeQuery(): UseQueryResult<Me> {
  const signedIn = useSession((session) => session.account !== undefined);
  return useRead(readMe, "me", {}, { offline: true, enabled: signedIn });
}

/** The signed-in user, on any screen behind a guard. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error("useMe needs a guard above it.");
  return me;
}

export function useSignIn(): UseMutationResult<void, Error, Written<typeof signIn, "body">> {
  return useMutation({ mutationFn: enterWithPassword, gcTime: 0 });
}

export function useSignUp(): UseMutationResult<void, Error, Written<typeof signUp, "body">> {
  return useMutation({ mutationFn: async (body) => enter(await call(signUp, { body })), gcTime: 0 });
}

/** How many check-ins, check-outs and requests of a user who was signed out still wait on this device. */
export function useUnsentTimes(userId: string | undefined): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (!userId) return;
    // Fetched only now, to stay out of the first load.
    import("@/lib/offline/attendance-store")
      .then(({ loadEvents }) => loadEvents(userId))
      .then((events) => setCount(events.filter((event) => !event.refusedHere && !event.refusedByServer).length))
      .catch(() => undefined);
  }, [userId]);
  return count;
}

interface SignOut {
  /** What signing out now would lose. Ask the user first if there is anything. */
  warnings: () => string[];
  signOut: () => void;
  isPending: boolean;
}

export function useSignOut(): SignOut {
  const { mutate, isPending } = useMutation({ mutationFn: leave });
  return { warnings: signOutWarnings, signOut: () => mutate(), isPending };
}
