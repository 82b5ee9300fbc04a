import type { ReactElement } from "react";
import { Guard } from "@/components/shell/guard";
import { ScreenStack } from "@/components/shell/screen-stack";

export default function ProfessionalLayout(): ReactElement {
  return (
    <Guard only="professional" onboarded>
      <ScreenStack />
    </Guard>
  );
}
