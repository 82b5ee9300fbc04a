import { useContext, type ReactElement, type ReactNode } from "react";
import { classes } from "./classes";
import { HeroFill } from "./hero-fill";
import { OnGreen } from "./tone";
import { View } from "./view";

/** The screen's most important fact. Solid green unless `pale`; its text follows by itself. */
export function Hero({ pale = false, children }: { pale?: boolean; children: ReactNode }): ReactElement {
  return (
    <View className="overflow-hidden rounded-hero">
      <View className="absolute inset-0 rounded-hero border border-hairline bg-card" />
      <HeroFill shown={!pale} />
      <View className="gap-4 p-5">
        <OnGreen value={!pale}>{children}</OnGreen>
      </View>
    </View>
  );
}

export function HeroPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className={classes("gap-1 rounded-control p-3", useContext(OnGreen) ? "bg-veil" : "bg-wash")}>
      {children}
    </View>
  );
}
