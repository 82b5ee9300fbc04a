import type { ReactElement } from "react";
import { Guard } from "@/components/shell/guard";
import { ScreenStack } from "@/components/shell/screen-stack";

export default function ReviewerLayout(): ReactElement {
  return (
    <Guard only="reviewer">
      <ScreenStack />
    </Guard>
  );
}
