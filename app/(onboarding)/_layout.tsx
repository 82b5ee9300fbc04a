import { usePathname } from "expo-router";
import type { ReactElement } from "react";
import { Guard } from "@/components/shell/guard";
import { ScreenStack } from "@/components/shell/screen-stack";
import type { Role } from "@/shared/rules/vocabulary";

const owners: Record<string, Role> = {
  "/onboarding/professional": "professional",
  "/onboarding/organisation": "org_manager",
};

/** A user stays here after their profile or organisation exists, since each onboarding has later steps. */
export default function OnboardingLayout(): ReactElement {
  return (
    <Guard only={owners[usePathname()]}>
      <ScreenStack />
    </Guard>
  );
}
