import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { furtherDates, repeatChoices, type EditorForm, type EditorValues } from "@/components/shifts/editor-values";
import { Button } from "@/components/ui/button";
import { ChipRow } from "@/components/ui/chips";
import { ChipsField } from "@/components/ui/chips-field";
import { DateField } from "@/components/ui/date-field";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/format";
import { maxSeriesLength } from "@/shared/contracts/shifts";

interface DatesProps {
  value: string[];
  onChange: (dates: string[]) => void;
  error?: string;
}

function ChosenDates({ value, onChange, error }: DatesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [typedDate, setTypedDate] = useState("");

  function add(): void {
    onChange([...new Set([...value, typedDate])].sort());
    setTypedDate("");
  }

  return (
    <>
      <DateField label={t("shifts.editor.addDate")} value={typedDate} onChange={setTypedDate} error={error} />
      <Button
        label={t("shifts.editor.add")}
        variant="secondary"
        small
        disabled={!typedDate || value.length + 1 >= maxSeriesLength}
        onPress={add}
      />
      <ChipRow label={t("shifts.editor.dates")}>
        {value.map((date) => (
          <Button
            key={date}
            label={format.day(date, "UTC")}
            spokenLabel={t("shifts.editor.removeDate", { date: format.day(date, "UTC") })}
            icon={X}
            variant="secondary"
            small
            onPress={() => onChange(value.filter((other) => other !== date))}
          />
        ))}
      </ChipRow>
    </>
  );
}

export function RepeatFields({ form, values }: { form: EditorForm; values: EditorValues }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const options = repeatChoices.map((value) => ({ value, label: t(`shifts.editor.pattern.${value}`) }));
  const days = furtherDates(values).map((date) => format.day(date, "UTC"));
  return (
    <>
      <FormField form={form} name="repeat">
        {(field) => <ChipsField {...field} label={t("shifts.editor.repeat")} options={options} />}
      </FormField>
      {values.repeat === "chosen" && (
        <FormField form={form} name="alsoOn">
          {(field) => <ChosenDates {...field} />}
        </FormField>
      )}
      {values.repeat !== "chosen" && values.repeat !== "none" && (
        <>
          <FormText form={form} name="seriesLength" label={t("shifts.editor.count")} inputMode="numeric" />
          {days.length > 0 && <Text tone="quiet">{`${t("shifts.editor.dates")}: ${days.join(" · ")}`}</Text>}
        </>
      )}
    </>
  );
}
