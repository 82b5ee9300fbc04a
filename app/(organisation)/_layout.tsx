import type { ReactElement } from "react";
import { Guard } from "@/components/shell/guard";
import { ScreenStack } from "@/components/shell/screen-stack";

export default function OrganisationLayout(): ReactElement {
  return (
    <Guard only="org_manager" onboarded>
      <ScreenStack />
    </Guard>
  );
}
