import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PointPicker } from "@/components/places/point-picker";
import { CheckboxRows } from "@/components/ui/choice-rows";
import { Note } from "@/components/ui/note";
import { Slider } from "@/components/ui/slider";
import { TextField } from "@/components/ui/text-field";
import { longestExperience, radiusLimitsKm } from "@/shared/contracts/professional-profile";
import { specialties, type Specialty } from "@/shared/rules/vocabulary";

type Controlled<Value> = { value: Value; onChange: (value: Value) => void; error?: string };

export function SpecialtiesField(field: Controlled<Specialty[]>): ReactElement {
  const { t } = useTranslation();
  const options = specialties.map((value) => ({
    value,
    label: t(`common.specialty.${value}`),
    description: t(`onboarding.needs.${value}`),
  }));
  return <CheckboxRows {...field} label={t("onboarding.specialties")} options={options} />;
}

export function ExperienceField({ value = "", onChange, error }: Controlled<string | undefined>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t("onboarding.experience")}
      hint={t("onboarding.experienceHint")}
      placeholder={t("onboarding.experienceExample")}
      maxLength={longestExperience}
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}

export function RadiusField(field: Controlled<number>): ReactElement {
  const { t } = useTranslation();
  return <Slider {...field} {...radiusLimitsKm} label={t("onboarding.radius")} format={(km) => `${km} km`} />;
}

export function HomeField(field: Omit<ComponentProps<typeof PointPicker>, "label">): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Note tone="reassurance" text={t("onboarding.homeText")} />
      <PointPicker {...field} label={t("onboarding.home")} />
    </>
  );
}
