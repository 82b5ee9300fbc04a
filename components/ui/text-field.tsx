import { useId, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps } from "react-native";
import { classes } from "./classes";
import { Field, fieldBox, type FieldProps } from "./field";
import { Text } from "./text";
import { useColors } from "./theme";
import { Touchable } from "./touchable";
import { View } from "./view";

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, "style" | "className" | "secureTextEntry"> & {
    password?: boolean;
    /** A unit before the typed text, such as `R$`. */
    prefix?: string;
    /** A control inside the right edge. */
    accessory?: ReactNode;
  };

export function TextField({
  label,
  hint,
  error,
  password,
  prefix,
  accessory,
  focusRef,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const counter = input.multiline && input.maxLength !== undefined && (
    <Text variant="detail" tone="quiet">{`${input.value?.length ?? 0}/${input.maxLength}`}</Text>
  );
  const described = { "aria-invalid": Boolean(error), "aria-describedby": error || hint ? messageId : undefined };

  return (
    <Field label={label} hint={hint} error={error} aside={counter} messageId={messageId}>
      <View className={classes(fieldBox({ error, focused }), input.editable === false && "border-hairline")}>
        {prefix ? (
          <Text variant="lead" tone="quiet" className="pl-3">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          ref={focusRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.quiet}
          cursorColor={colors.accent}
          textAlignVertical={input.multiline ? "top" : "center"}
          {...described}
          {...(password && { secureTextEntry: !revealed, autoCapitalize: "none", autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          className={classes(
            "min-w-0 flex-1 px-3 text-[1rem] text-ink web:text-ellipsis",
            input.multiline ? "min-h-[7rem] py-3" : "min-h-12",
          )}
        />
        {password && (
          <Touchable onPress={() => setRevealed(!revealed)} className="min-h-12 justify-center rounded-field px-3">
            <Text variant="strong" tone="accent">
              {t(revealed ? "ui.hide" : "ui.show")}
            </Text>
          </Touchable>
        )}
        {accessory}
      </View>
    </Field>
  );
}
