import type { ReactElement, ReactNode } from "react";
import { Platform } from "react-native";
import { classes } from "./classes";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";
import { View } from "./view";

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  /** Lets a form bring the focus to the field when it is wrong. */
  focusRef?: (control: { focus: () => void } | null) => void;
};
export type Option<Value> = { value: Value; label: string; description?: string };

type Props = Partial<FieldProps> & {
  children: ReactNode;
  /** At the right of the label: a counter or the current value. */
  aside?: ReactNode;
  /** Lets the control name its hint or error as its description. */
  messageId?: string;
};

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, aside, messageId, focusRef, children }: Props): ReactElement {
  useAnnouncement(error && [label, error].filter(Boolean).join(". "));
  // On a phone, only a text input can take the focus.
  const focusable = Platform.OS === "web" && focusRef && ({ ref: focusRef, tabIndex: -1 } as const);
  return (
    <View className="gap-1.5" {...focusable}>
      {label ? (
        <View className="flex-row items-end justify-between gap-3">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {aside}
        </View>
      ) : null}
      {children}
      {error ? (
        <Text id={messageId} role="alert" aria-live="polite" variant="detail" tone="bad" className="font-semibold">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={messageId} variant="detail" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The box that typed and picked values share. */
export function fieldBox({ error, focused }: { error?: string; focused?: boolean }): string {
  return classes(
    "min-h-[50px] flex-row items-center rounded-field bg-card",
    focused ? "border-2 border-accent" : "border border-edge p-px",
    error && "border-bad",
  );
}
