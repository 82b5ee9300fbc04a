import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { classes } from "./classes";
import { Icon } from "./icon";
import { View } from "./view";

/** The box of a checkbox. The control around it carries the role and the label. */
export function Tick({ checked }: { checked: boolean }): ReactElement {
  return (
    <View
      className={classes(
        "h-5 w-5 items-center justify-center rounded-tick border-2",
        checked ? "border-brand bg-brand" : "border-edge",
      )}
    >
      {checked && <Icon icon={Check} size={16} tone="white" />}
    </View>
  );
}
