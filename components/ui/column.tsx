import type { ReactElement, ReactNode } from "react";
import { classes } from "./classes";
import { View } from "./view";

/** The page's gutter and readable width. */
export function Column({
  wide,
  className,
  children,
}: {
  wide?: boolean;
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className={classes("w-full self-center px-4", wide ? "max-w-wide" : "max-w-readable", className)}>
      {children}
    </View>
  );
}
