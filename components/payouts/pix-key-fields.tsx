import type { ReactElement } from "react";
import { useWatch, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { FormField, type FieldBinding } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { emailKeyboard, phoneKeyboard } from "@/components/forms/keyboards";
import { ChipsField } from "@/components/ui/chips-field";
import { formatPixKey, readPixKey, type PayeeKeyType } from "@/shared/rules/pix-key";
import { pixKeyTypes } from "@/shared/rules/vocabulary";

interface KeyValues {
  pixKeyType: PayeeKeyType;
  pixKey: string;
}

const keyboards: Record<PayeeKeyType, Pick<TextInputProps, "inputMode" | "autoCapitalize" | "autoCorrect">> = {
  cpf: { inputMode: "numeric" },
  cnpj: { autoCapitalize: "characters", autoCorrect: false },
  email: emailKeyboard,
  phone: phoneKeyboard,
  random: { autoCapitalize: "none", autoCorrect: false },
};

/** A key's type and the key, for any form that has both. The key is read back as soon as it fits its type. */
export function PixKeyFields<Values extends KeyValues>(
  props: Pick<FieldBinding<Values, Path<Values>>, "form"> & { types?: readonly PayeeKeyType[] },
): ReactElement {
  const { t } = useTranslation();
  // React Hook Form's types cannot narrow a form to some of its fields.
  const form = props.form as unknown as FieldBinding<KeyValues, "pixKey">["form"];
  const [type, typed] = useWatch({ control: form.control, name: ["pixKeyType", "pixKey"] });
  const key = readPixKey(type, typed).value;
  const options = (props.types ?? pixKeyTypes).map((value) => ({ value, label: t(`payouts.key.type.${value}`) }));
  return (
    <>
      <FormField form={form} name="pixKeyType">
        {(field) => <ChipsField {...field} label={t("onboarding.pixKeyType")} options={options} />}
      </FormField>
      <FormText
        form={form}
        name="pixKey"
        label={t("onboarding.pixKey")}
        hint={key ? t("payouts.key.readAs", { key: formatPixKey(type, key) }) : t(`payouts.key.expected.${type}`)}
        {...keyboards[type]}
      />
    </>
  );
}
