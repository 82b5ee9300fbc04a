import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/forms/form-field";
import { ChipsField } from "@/components/ui/chips-field";
import { RadioRows } from "@/components/ui/choice-rows";
import { Note } from "@/components/ui/note";
import { Select } from "@/components/ui/select";
import { TextField } from "@/components/ui/text-field";
import type { CredentialForm } from "@/hooks/credential-form";
import { councilCategories, readStamp } from "@/shared/rules/stamp";
import { councilTypes, ufs, type CouncilType } from "@/shared/rules/vocabulary";

const states = ufs.map((uf) => ({ value: uf, label: uf }));

export function RegistrationFields({ form }: { form: CredentialForm }): ReactElement {
  const { t } = useTranslation();
  const chosen = useWatch({ control: form.control, name: "councilType" });
  const councilType = councilTypes.find((each) => each === chosen);
  const categories = (councilType ? councilCategories[councilType] : []).map((value) => ({
    value: value as string,
    label: `${t(`credentials.category.${value}`)} (${value})`,
  }));

  function chooseCouncil(council: CouncilType): void {
    if (council !== form.getValues("councilType")) form.setValue("category", "");
    form.setValue("councilType", council);
    form.clearErrors();
  }

  function fillFromStamp(text: string): void {
    const stamp = readStamp(text);
    if (stamp.councilType) chooseCouncil(stamp.councilType);
    if (stamp.councilUf) form.setValue("councilUf", stamp.councilUf);
    if (stamp.category) form.setValue("category", stamp.category);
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
                fillFromStamp(text);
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
            onChange={chooseCouncil}
          />
        )}
      </FormField>
      {councilType === "NONE" ? (
        <Note text={t("credentials.form.noCouncil")} />
      ) : (
        <FormField form={form} name="councilUf">
          {(field) => <Select<string> {...field} label={t("credentials.form.state")} options={states} />}
        </FormField>
      )}
      {categories.length > 0 && (
        <FormField form={form} name="category">
          {(field) => (
            <RadioRows
              {...field}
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
