import { useLayoutEffect, type ReactElement } from "react";
import { schemes } from "./colors";
import type { ThemeScopeProps } from "./theme-scope";
import "./browser.css";
import { View } from "./view";

/** A browser draws modals outside the app's root, so the variables go on the document. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    for (const [role, value] of Object.entries(schemes[scheme])) style.setProperty(`--${role}`, value);
  }, [scheme]);
  return <View className="flex-1 bg-page">{children}</View>;
}
