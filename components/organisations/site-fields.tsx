import { type ReactElement, useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { PointPicker } from "@/components/places/point-picker";
import { Select } from "@/components/ui/select";
import { Slider } from "@/components/ui/slider";
import type { ContractForm } from "@/hooks/contract-form";
import { useFormat } from "@/hooks/format";
import { usePlace } from "@/hooks/places";
import { type createSite, geofenceLimitsM } from "@/shared/contracts/organisations";
import type { Written } from "@/shared/contracts/route";

interface SiteFieldsProps {
  form: ContractForm<Written<typeof createSite, "body">>;
}

const fenceStepM = 10;

export function SiteDetailFields({ form }: SiteFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        form={form}
        name="name"
        label={t("organisations.site.name")}
        placeholder={t("organisations.site.nameExample")}
        autoCapitalize="words"
      />
      <FormText
        form={form}
        name="address"
        label={t("organisations.site.address")}
        placeholder={t("organisations.site.addressExample")}
        hint={t("organisations.site.addressHint")}
        autoCapitalize="words"
      />
      <FormText form={form} name="contactName" label={t("organisations.site.contactName")} autoCapitalize="words" />
      <FormText
        form={form}
        name="contactPhone"
        label={t("organisations.site.contactPhone")}
        hint={t("organisations.site.contactHint")}
        inputMode="tel"
      />
    </>
  );
}

/** The point, the fence around it and, only near a border, the state. */
export function SitePointFields({ form }: SiteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, setValue } = form;
  const [point, geofenceM = geofenceLimitsM.usual, uf] = useWatch({ control, name: ["point", "geofenceM", "uf"] });
  const { data: place } = usePlace(point);
  const leftChosenState = place && uf && !place.nearbyUfs.includes(uf);

  useEffect(() => {
    if (leftChosenState) setValue("uf", undefined);
  }, [leftChosenState, setValue]);

  return (
    <>
      <FormField form={form} name="point">
        {(field) => <PointPicker {...field} value={point} label={t("organisations.site.point")} fenceM={geofenceM} />}
      </FormField>
      {place && place.nearbyUfs.length > 1 && (
        <FormField form={form} name="uf">
          {(field) => (
            <Select
              {...field}
              value={uf ?? place.uf}
              label={t("organisations.site.state")}
              hint={t("organisations.site.stateHint")}
              options={place.nearbyUfs.map((value) => ({ value, label: value }))}
            />
          )}
        </FormField>
      )}
      <FormField form={form} name="geofenceM">
        {(field) => (
          <Slider
            {...field}
            value={geofenceM}
            label={t("organisations.site.fence")}
            hint={t("organisations.site.fenceHint")}
            min={geofenceLimitsM.min}
            max={geofenceLimitsM.max}
            step={fenceStepM}
            format={format.distance}
          />
        )}
      </FormField>
    </>
  );
}
