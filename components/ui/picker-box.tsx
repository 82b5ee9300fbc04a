import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { classes } from "./classes";
import { Field, fieldBox, type FieldProps } from "./field";
import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = FieldProps & {
  shown: string | undefined;
  placeholder?: string;
  icon: Glyph;
  onPress: () => void;
  disabled?: boolean;
};

/** A field whose value is picked, not typed. */
export function PickerBox({ shown, placeholder, icon, onPress, disabled, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const words = shown ?? placeholder ?? t("ui.choose");
  return (
    <Field {...field}>
      <Touchable
        aria-label={t("ui.labelled", { label: field.label, value: words })}
        disabled={disabled}
        onPress={onPress}
        className={classes(fieldBox(field), "min-h-[52px] gap-2 px-3 py-2", disabled && "opacity-40")}
      >
        <Text tone={shown ? "ink" : "quiet"} className="flex-1 text-lead">
          {words}
        </Text>
        <Icon icon={icon} tone="quiet" />
      </Touchable>
    </Field>
  );
}
