// Most views only place their children, and drawing those as bare elements saves a third of react-native-web's work.
// browser.css gives the `view` class the same defaults.
import type { ReactElement } from "react";
import { View as FullView, type ViewProps } from "react-native";

export function View(props: ViewProps): ReactElement {
  const { className = "", children, testID, "aria-hidden": hidden, ...rest } = props;
  if (Object.keys(rest).length > 0) return <FullView {...props} />;
  return (
    <div className={`view ${className}`} data-testid={testID} aria-hidden={hidden || undefined}>
      {children}
    </div>
  );
}
