import type { Me } from "@/shared/contracts/accounts";

export const homes = { professional: "/feed", org_manager: "/org/dashboard", reviewer: "/review/queue" };

/** The onboarding that this user has yet to go through, if any. */
export function pendingOnboarding({ user, professional, organisation }: Me): string | undefined {
  // A profile with no council yet is one whose document never arrived.
  if (user.role === "professional" && !professional?.councilType) return "/onboarding/professional";
  if (user.role === "org_manager" && !organisation?.hasSite) return "/onboarding/organisation";
  return undefined;
}

export function homeOf(me: Me): string {
  return pendingOnboarding(me) ?? homes[me.user.role];
}
