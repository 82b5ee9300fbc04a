import type { ReactElement } from "react";
import { Guard } from "@/components/shell/guard";
import { ScreenStack } from "@/components/shell/screen-stack";

export default function AccountLayout(): ReactElement {
  return (
    <Guard>
      <ScreenStack />
    </Guard>
  );
}
