import { useRef, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/forms/form-field";
import { ChipsField } from "@/components/ui/chips-field";
import { RadioRows } from "@/components/ui/choice-rows";
import { Note } from "@/components/ui/note";
import { Select } from "@/components/ui/select";
import { TextField } from "@/components/ui/text-field";
import type { CredentialForm } from "@/hooks/credential-form";
import { councilCategories, fieldsAfterTyping, type StampFields } from "@/shared/rules/stamp";
import { councilTypes, ufs } from "@/shared/rules/vocabulary";

const states = ufs.map((uf) => ({ value: uf, label: uf }));

export function RegistrationFields({ form }: { form: CredentialForm }): ReactElement {
  const { t } = useTranslation();
  const chosen = useWatch({ control: form.control, name: "councilType" });
  const councilType = councilTypes.find((each) => each === chosen);
  const categories = (councilType ? councilCategories[councilType] : []).map((value) => ({
    value: value as string,
    label: `${t(`credentials.category.${value}`)} (${value})`,
  }));

  const byHand = useRef<Partial<StampFields>>({});

  function fill({ councilType: council, councilUf, category }: Partial<StampFields>): void {
    if (council !== undefined && council !== form.getValues("councilType")) {
      form.setValue("category", "");
      form.setValue("councilType", council);
    }
    if (councilUf !== undefined) form.setValue("councilUf", councilUf);
    if (category !== undefined) form.setValue("category", category);
  }

  function choose(fields: Partial<StampFields>): void {
    Object.assign(byHand.current, fields.councilType && { category: "" }, fields);
    fill(fields);
    form.clearErrors();
  }

  return (
    <>
      {councilType !== "NONE" && (
        <FormField form={form} name="councilNumber">
          {({ value, onChange, error, focusRef }) => (
            <TextField
              focusRef={focusRef}
              label={t("credentials.form.number")}
              hint={t("credentials.form.numberHint")}
              placeholder="COREN-SP 123.456-ENF"
              autoCapitalize="characters"
              autoCorrect={false}
              value={value}
              error={error}
              onChangeText={(text) => {
                const filled = fieldsAfterTyping(form.getValues("councilNumber") ?? "", text, byHand.current);
                fill(filled);
                form.clearErrors(Object.keys(filled) as (keyof StampFields)[]);
                onChange(text);
              }}
            />
          )}
        </FormField>
      )}
      <FormField form={form} name="councilType">
        {({ error, focusRef }) => (
          <ChipsField
            error={error && t("refusals.not_an_option")}
            focusRef={focusRef}
            label={t("credentials.form.council")}
            options={councilTypes.map((value) => ({ value, label: t(`credentials.council.${value}`) }))}
            value={councilType}
            onChange={(council) => choose({ councilType: council })}
          />
        )}
      </FormField>
      {councilType === "NONE" ? (
        <Note text={t("credentials.form.noCouncil")} />
      ) : (
        <FormField form={form} name="councilUf">
          {(field) => (
            <Select<string>
              {...field}
              label={t("credentials.form.state")}
              options={states}
              onChange={(councilUf) => choose({ councilUf })}
            />
          )}
        </FormField>
      )}
      {categories.length > 0 && (
        <FormField form={form} name="category">
          {(field) => (
            <RadioRows
              {...field}
              onChange={(category) => choose({ category })}
              label={t("credentials.form.category")}
              options={
                councilType === "OTHER"
                  ? [...categories, { value: "", label: t("credentials.form.otherCategory") }]
                  : categories
              }
            />
          )}
        </FormField>
      )}
    </>
  );
}
