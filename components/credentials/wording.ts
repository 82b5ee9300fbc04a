import type { TFunction } from "i18next";
import { formatRegistration, type NamedRegistration } from "@/shared/rules/registration";
import type { Specialty } from "@/shared/rules/vocabulary";

export function credentialTitle(t: TFunction, credential: NamedRegistration): string {
  return formatRegistration(credential) ?? t("credentials.identityTitle");
}

export function specialtyNames(t: TFunction, specialties: readonly Specialty[]): string {
  return specialties.map((specialty) => t(`common.specialty.${specialty}`)).join(", ");
}
