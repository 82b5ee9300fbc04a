import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { typedSchedule, type EditorForm, type EditorValues } from "@/components/shifts/editor-values";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useIsCramped } from "@/components/ui/use-is-cramped";
import { View } from "@/components/ui/view";
import { readMoney } from "@/shared/rules/money";
import { hourlyCents } from "@/shared/rules/pay";
import { scheduledMinutes } from "@/shared/rules/schedule";
import { maxShiftTextLength } from "@/shared/rules/shift-terms";

interface Props {
  form: EditorForm;
  values: EditorValues;
  timeZone?: string;
  payFixed?: boolean;
}

export function OfferFields({ form, values, timeZone, payFixed }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const schedule = timeZone ? typedSchedule(values, timeZone) : undefined;
  const payCents = readMoney(values.payCents).value;
  const hourly = schedule && payCents ? hourlyCents(payCents, scheduledMinutes(schedule)) : undefined;
  return (
    <>
      <Section title={t("shifts.editor.payAndSlots")}>
        <View className={cramped ? "gap-3" : "flex-row gap-3"}>
          <View className={cramped ? undefined : "flex-[2]"}>
            <FormText
              form={form}
              name="payCents"
              label={t("shifts.editor.pay")}
              hint={hourly === undefined ? undefined : t("shifts.editor.hourly", { hourlyCents: hourly })}
              prefix="R$"
              inputMode="decimal"
              editable={!payFixed}
            />
          </View>
          <View className={cramped ? undefined : "flex-1"}>
            <FormText form={form} name="slots" label={t("shifts.editor.slots")} inputMode="numeric" />
          </View>
        </View>
      </Section>
      <Section title={t("shifts.editor.details")}>
        {(["description", "requirements"] as const).map((name) => (
          <FormText
            key={name}
            form={form}
            name={name}
            label={t(`shifts.editor.${name}`)}
            placeholder={t(`shifts.editor.${name}Example`)}
            multiline
            maxLength={maxShiftTextLength}
          />
        ))}
        <FormField form={form} name="urgent">
          {({ value = false, onChange }) => (
            <SwitchRow
              label={t("shifts.urgent")}
              hint={t("shifts.editor.urgentHint")}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      </Section>
    </>
  );
}
