import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { classes } from "./classes";
import { Icon } from "./icon";
import { RowWords } from "./row-words";
import { Touchable } from "./touchable";
import { View } from "./view";

type Props = {
  label: string;
  description?: string;
  checked: boolean;
  onPress: () => void;
  role?: "checkbox" | "radio";
  disabled?: boolean;
};

export function ChoiceRow({ label, description, checked, onPress, role = "checkbox", disabled }: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      className={classes(
        "min-h-12 flex-row items-center gap-3 rounded-field",
        checked ? "border-2 border-accent bg-wash p-[11px]" : "border border-hairline bg-card p-3",
        disabled && "opacity-40",
      )}
    >
      <View
        className={classes(
          "h-5 w-5 items-center justify-center border-2",
          role === "radio" ? "rounded-full" : "rounded-tick",
          checked ? "border-brand bg-brand" : "border-edge",
        )}
      >
        {checked &&
          (role === "radio" ? (
            <View className="h-2 w-2 rounded-full bg-white" />
          ) : (
            <Icon icon={Check} size={16} tone="white" />
          ))}
      </View>
      <RowWords label={label} description={description} />
    </Touchable>
  );
}
