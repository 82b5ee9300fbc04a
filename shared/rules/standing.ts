import { verifications, type CredentialStatus, type Verification } from "@/shared/rules/vocabulary";

export const standings = [...verifications, "expired", "suspended"] as const;
export type Standing = (typeof standings)[number];

/** Where a professional stands, by her current credentials: the best that any of them has reached. */
export function standingOf(held: readonly { status: CredentialStatus }[], suspended: boolean): Standing {
  if (suspended) return "suspended";
  const best = (["approved", "pending", "rejected", "expired"] as const).find((status) =>
    held.some((credential) => credential.status === status),
  );
  return best === "approved" ? "verified" : (best ?? "pending");
}

/** The profile's `verification` has only three values. */
export function verificationOf(standing: Standing): Verification {
  if (standing === "suspended") return "rejected";
  return standing === "expired" ? "pending" : standing;
}
