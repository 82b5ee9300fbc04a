import { forbidden } from "@/server/services/refused";
import type { Role } from "@/shared/rules/vocabulary";

export interface Actor {
  userId: string;
  role: Role;
  signInId: string;
  /** A manager's organisation, once they have one. */
  orgId: string | null;
}

export function orgIdOf(actor: Actor): string {
  if (!actor.orgId) throw forbidden("onboarding_needed");
  return actor.orgId;
}
