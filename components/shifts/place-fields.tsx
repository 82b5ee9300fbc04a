import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/forms/form-field";
import type { EditorForm } from "@/components/shifts/editor-values";
import { ChipsField } from "@/components/ui/chips-field";
import { Select } from "@/components/ui/select";
import type { Site } from "@/shared/contracts/organisations";
import { specialties } from "@/shared/rules/vocabulary";

export function PlaceFields({ form, sites }: { form: EditorForm; sites: Site[] }): ReactElement {
  const { t } = useTranslation();
  const siteOptions = sites.map((site) => ({
    value: site.id,
    label: site.name,
    description: site.pointConfirmed ? site.address : t("shifts.editor.unconfirmedSite"),
  }));
  const specialtyOptions = specialties.map((value) => ({ value, label: t(`common.specialty.${value}`) }));
  return (
    <>
      <FormField form={form} name="siteId">
        {(field) => (
          <Select
            {...field}
            label={t("shifts.editor.site")}

            options={siteOptions}
          />
        )}
      </FormField>
      <FormField form={form} name="specialty">
        {(field) => <ChipsField {...field} label={t("shifts.editor.specialty")} options={specialtyOptions} />}
      </FormField>
    </>
  );
}
