import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormField } from "@/components/forms/form-field";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chips";
import { ChipsField } from "@/components/ui/chips-field";
import { DateField } from "@/components/ui/date-field";
import { Field } from "@/components/ui/field";
import { Pair } from "@/components/ui/pair";
import { Sheet } from "@/components/ui/sheet";
import { TimeField } from "@/components/ui/time-field";
import { useAddBusyHours } from "@/hooks/busy-hours";
import { useContractForm } from "@/hooks/contract-form";
import { useNow } from "@/hooks/now";
import { readersZone } from "@/hooks/readers-zone";
import { addBusyHours } from "@/shared/contracts/busy-hours";
import { busyRepeats, weekdays } from "@/shared/rules/busy-hours";
import { siteDate } from "@/shared/rules/schedule";

export function BusyHoursSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const add = useAddBusyHours();
  const today = siteDate(useNow(), readersZone());
  const form = useContractForm(addBusyHours.body, {
    defaultValues: { repeat: "12x36", date: today, startTime: "07:00", endTime: "19:00", weekdays: [] },
    draft: "busy-hours",
  });
  const [repeat, startTime, endTime] = useWatch({ control: form.control, name: ["repeat", "startTime", "endTime"] });
  const endsNextDay = startTime && endTime && endTime <= startTime;
  const save = form.submit(async (body) => {
    await add.mutateAsync({ body });
    onClose();
  });

  const footer = (
    <>
      <FormError form={form} />
      <Button label={t("busy.save")} busy={add.isPending} onPress={save} />
    </>
  );
  return (
    <Sheet visible title={t("busy.add")} onClose={onClose} footer={footer}>
      <FormField form={form} name="repeat">
        {(field) => (
          <ChipsField
            {...field}
            label={t("busy.howOften")}
            options={busyRepeats.map((value) => ({ value, label: t(`busy.repeat.${value}`) }))}
          />
        )}
      </FormField>
      {repeat === "weekly" && (
        <FormField form={form} name="weekdays">
          {({ value = [], onChange, error }) => (
            <Field label={t("busy.weekdays")} error={error}>
              <ChipRow label={t("busy.weekdays")}>
                {weekdays.map((day) => (
                  <Chip
                    key={day}
                    label={t(`busy.weekday.${day}`)}
                    chosen={value.includes(day)}
                    onPress={() =>
                      onChange(value.includes(day) ? value.filter((other) => other !== day) : [...value, day])
                    }
                  />
                ))}
              </ChipRow>
            </Field>
          )}
        </FormField>
      )}
      <FormField form={form} name="date">
        {(field) => <DateField {...field} label={t(`busy.date.${repeat}`)} />}
      </FormField>
      <Pair>
        <FormField form={form} name="startTime">
          {(field) => <TimeField {...field} label={t("busy.start")} />}
        </FormField>
        <FormField form={form} name="endTime">
          {(field) => <TimeField {...field} label={t("busy.end")} hint={endsNextDay ? t("busy.nextDay") : undefined} />}
        </FormField>
      </Pair>
    </Sheet>
  );
}
