import type { ReactElement } from "react";
import { classes } from "./classes";
import { Icon, type Glyph } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import type { Tone } from "./tone";
import { Touchable } from "./touchable";
import { View } from "./view";

const variants = {
  primary: { box: "border-brand bg-brand", tone: "white" },
  secondary: { box: "border-hairline bg-card", tone: "ink" },
  objection: { box: "border-bad", tone: "bad" },
  white: { box: "border-white bg-white", tone: "forest" },
  link: { box: "border-transparent px-2", tone: "accent" },
} satisfies Record<string, { box: string; tone: Tone }>;

/** What another component needs to offer a button of its own. */
export type Action = { label: string; onPress: () => void; busy?: boolean; disabled?: boolean };

export type ButtonProps = Action & {
  variant?: keyof typeof variants;
  small?: boolean;
  icon?: Glyph;
  /** Shown under the button while it is disabled. */
  disabledReason?: string;
  /** For a label that repeats down a list: "Confirm Ana" for "Confirm". */
  spokenLabel?: string;
  /** Placement only, such as `flex-1` or `self-start`. */
  className?: string;
};

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = "primary", small, icon, busy = false, disabled = false, disabledReason } = props;
  const { box, tone } = variants[variant];
  return (
    <View className={classes("gap-2", props.className)}>
      <Touchable
        aria-label={props.spokenLabel ?? label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={onPress}
        className={classes(
          "grow items-center justify-center border py-2",
          small ? "min-h-12 rounded-field px-3" : "min-h-[52px] rounded-control px-4",
          box,
          busy && "opacity-60",
          disabled && "opacity-40",
        )}
      >
        {/* The label keeps its room under the spinner, so the button does not change size. */}
        <View className={classes("max-w-full flex-row items-center gap-2", busy && "opacity-0")}>
          {icon && <Icon icon={icon} size={small ? 16 : 20} tone={tone} />}
          <Text variant={small || variant === "link" ? "strong" : "lead"} tone={tone} center className="shrink">
            {label}
          </Text>
        </View>
        {busy && (
          <View aria-hidden className="absolute inset-0 items-center justify-center">
            <Spinner tone={tone} />
          </View>
        )}
      </Touchable>
      {disabled && disabledReason ? (
        <Text variant="label" tone="quiet" center>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}
