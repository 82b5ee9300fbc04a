import { serve } from "@/server/http/serve";
import { updatePersonalDetails } from "@/server/services/accounts/personal-details";
import { createProfile, updateProfile } from "@/server/services/accounts/professional-profile";
import * as contracts from "@/shared/contracts/professional-profile";

export const profileRoutes = [
  serve(contracts.createProfile, ({ ctx, actor, body }) => createProfile(ctx, actor, body)),
  serve(contracts.updateProfile, ({ ctx, actor, body }) => updateProfile(ctx, actor, body)),
  serve(contracts.updateMe, ({ ctx, actor, body }) => updatePersonalDetails(ctx, actor, body)),
];
