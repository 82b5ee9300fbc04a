import type { ReactElement } from "react";
import { classes } from "./classes";
import { Field, type FieldProps } from "./field";
import { RowWords } from "./row-words";
import { Touchable } from "./touchable";
import { View } from "./view";

type Props = FieldProps & { value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

/** The whole row is the switch, so the target is large and its words are its name. */
export function SwitchRow({ label, hint, error, value, onChange, disabled }: Props): ReactElement {
  return (
    <Field error={error}>
      <Touchable
        role="switch"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className={classes(
          "min-h-14 flex-row items-center gap-3 rounded-field border border-hairline bg-card p-3",
          disabled && "opacity-40",
        )}
      >
        <RowWords label={label} description={hint} />
        <View className={classes("w-12 rounded-full p-[3px]", value ? "items-end bg-brand" : "items-start bg-edge")}>
          <View className="h-[22px] w-[22px] rounded-full bg-white" />
        </View>
      </Touchable>
    </Field>
  );
}
