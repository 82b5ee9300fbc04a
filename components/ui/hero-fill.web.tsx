import type { ReactElement } from "react";
import { classes } from "./classes";
import { View } from "./view";

export function HeroFill({ shown }: { shown: boolean }): ReactElement {
  return (
    <View
      className={classes(
        "absolute inset-0 transition-colors duration-300 motion-reduce:transition-none",
        shown && "bg-hero",
      )}
    />
  );
}
