import type { Placeholder } from "drizzle-orm";
import { forbidden } from "@/server/services/refused";
import type { Role } from "@/shared/rules/vocabulary";

export interface Actor {
  userId: string;
  role: Role;
  signInId: string;
  /** A manager's organisation, once they have one. */
  orgId: string | null;
}

/** Whose records a query may show: an actor, or in a prepared query their role and a place for their ids. */
export interface Viewer {
  role: Role;
  userId: string | Placeholder;
  orgId: string | Placeholder | null;
}

/** For a `statement` whose values include the actor's `userId` and `orgId`. */
export function givenViewer(role: Role, given: (name: "userId" | "orgId") => Placeholder): Viewer {
  return { role, userId: given("userId"), orgId: given("orgId") };
}

export function orgIdOf<Id>(actor: { orgId: Id | null }): Id {
  if (!actor.orgId) throw forbidden("onboarding_needed");
  return actor.orgId;
}
