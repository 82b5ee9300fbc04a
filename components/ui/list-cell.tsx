import { useLayoutEffect, useRef, type ReactElement } from "react";
import type { ViewProps } from "react-native";
import { View } from "./view";

/** A browser reports a cell's size a moment late, and FlashList throws if its item has left the list by then. */
export function ListCell({ index, onLayout, ...rest }: ViewProps & { index: number }): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => report.current?.(event)} />;
}
