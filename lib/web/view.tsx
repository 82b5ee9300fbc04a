// metro.config.js gives our screens this in place of react-native-web's View. Most of them only place their children,
// and drawing those as bare elements saves a third of the work. browser.css gives `view` the same defaults.
import type { ReactElement } from "react";
import { View as FullView, type ViewProps } from "react-native";

export default function View(props: ViewProps): ReactElement {
  const { className = "", children, testID, "aria-hidden": hidden, ...rest } = props;
  if (Object.keys(rest).length > 0) return <FullView {...props} />;
  return (
    <div className={`view ${className}`} data-testid={testID} aria-hidden={hidden || undefined}>
      {children}
    </div>
  );
}
