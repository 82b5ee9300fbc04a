import type { Refusal } from "@/shared/rules/refusal";
import {
  type Category,
  type CouncilType,
  type CredentialStatus,
  specialties,
  type Specialty,
} from "@/shared/rules/vocabulary";

export interface Registration {
  councilType: CouncilType;
  category?: Category | null;
}

export interface Coverage {
  status: CredentialStatus;
  specialties: readonly Specialty[];
  /** The last date covered, as `YYYY-MM-DD`. */
  validUntil: string | null;
}

/** With `NONE`, any approved credential will do. Physiotherapy's council, CREFITO, is one of the `OTHER` ones. */
export const requiredCouncil: Record<Specialty, CouncilType> = {
  nursing: "COREN",
  physiotherapy: "OTHER",
  nursing_technician: "COREN",
  elderly_caregiver: "NONE",
  doctor: "CRM",
  other: "NONE",
};

/** A nurse may do a technician's work, and never the other way round. */
const requiredCategories: Partial<Record<Specialty, readonly Category[]>> = {
  nursing: ["ENF"],
  nursing_technician: ["ENF", "TE"],
  physiotherapy: ["F"],
};

function qualifies({ councilType, category }: Registration, specialty: Specialty): boolean {
  if (requiredCouncil[specialty] === "NONE") return true;
  const categoryFits = requiredCategories[specialty]?.some((required) => required === category) ?? true;
  return requiredCouncil[specialty] === councilType && categoryFits;
}

/** What an approval covers when the reviewer names nothing. */
export function defaultSpecialties(registration: Registration): Specialty[] {
  return specialties.filter((specialty) => qualifies(registration, specialty));
}

/** The most that a reviewer may grant. Only the document shows which council an `OTHER` is, so there they decide. */
export function grantableSpecialties(registration: Registration): Specialty[] {
  return defaultSpecialties(registration.councilType === "OTHER" ? { ...registration, category: "F" } : registration);
}

/** What an approval proposes: what the credential covered before it was sent back for a new check, or the default. */
export function proposedSpecialties(credential: Registration & Pick<Coverage, "specialties">): Specialty[] {
  return credential.specialties.length > 0 ? [...credential.specialties] : defaultSpecialties(credential);
}

const grants = (credential: Coverage, specialty: Specialty): boolean =>
  requiredCouncil[specialty] === "NONE" || credential.specialties.includes(specialty);

const lastsUntil = ({ validUntil }: Coverage, siteDate: string): boolean =>
  validUntil === null || siteDate <= validUntil;

function covers(credential: Coverage, specialty: Specialty, siteDate: string): boolean {
  return credential.status === "approved" && lastsUntil(credential, siteDate) && grants(credential, specialty);
}

/** Why these credentials do not admit their holder to a shift of this specialty, on its date at the site. */
export function coverageRefusal(
  credentials: readonly Coverage[],
  specialty: Specialty,
  siteDate: string,
): Refusal | undefined {
  if (credentials.some((credential) => covers(credential, specialty, siteDate))) return undefined;
  return { code: credentials.some(({ status }) => status === "approved") ? "credential_mismatch" : "not_verified" };
}

/** For a shift already confirmed. One that expired at midnight still covers the night that began on its last date. */
export function stillCovers(credentials: readonly Coverage[], specialty: Specialty, siteDate: string): boolean {
  return credentials.some(
    (credential) =>
      (credential.status === "approved" || credential.status === "expired") &&
      lastsUntil(credential, siteDate) &&
      grants(credential, specialty),
  );
}

/** The credential under which a shift would be worked. One from another state serves, but the site's own comes first. */
export function coveringCredential<Credential extends Coverage & { councilUf: string | null }>(
  credentials: readonly Credential[],
  specialty: Specialty,
  siteDate: string,
  siteUf: string,
): Credential | undefined {
  const covering = credentials.filter((credential) => covers(credential, specialty, siteDate));
  return covering.find(({ councilUf }) => councilUf === siteUf) ?? covering[0];
}
