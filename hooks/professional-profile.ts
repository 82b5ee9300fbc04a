import { useWrite, type Write } from "@/hooks/requests";
import * as contracts from "@/shared/contracts/professional-profile";

export function useCreateProfile(): Write<typeof contracts.createProfile> {
  return useWrite(contracts.createProfile, { refreshes: ["me"] });
}

export function useUpdateProfile(): Write<typeof contracts.updateProfile> {
  return useWrite(contracts.updateProfile, { refreshes: ["me", "credentials", "shifts"] });
}

export function useUpdateMe(): Write<typeof contracts.updateMe> {
  return useWrite(contracts.updateMe, { refreshes: ["me", "credentials"] });
}
