import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { PointPicker } from "@/components/places/point-picker";
import { RadioRows } from "@/components/ui/choice-rows";
import { Note } from "@/components/ui/note";
import { Select } from "@/components/ui/select";
import { Slider } from "@/components/ui/slider";
import type { ContractForm } from "@/hooks/contract-form";
import { useFormat } from "@/hooks/format";
import { type Proposal, usePlace } from "@/hooks/places";
import { createSite, geofenceLimitsM, type Site, updateSite } from "@/shared/contracts/organisations";
import { samePoint } from "@/shared/rules/coordinates";
import { formatPhone } from "@/shared/rules/phone";
import { siteKinds } from "@/shared/rules/sites";
import { type BrazilianZone, clockOf, clocks, zoneKeeping } from "@/shared/rules/time-zones";
import type { Point } from "@/shared/rules/vocabulary";

/** The API takes a site with no kind as a facility. The form never does, since a home would then be public. */
export const siteForm = createSite.body.extend({ version: updateSite.body.shape.version }).check(
  z.refine(({ kind }) => kind !== undefined, {
    path: ["kind"],
    params: { refusal: { code: "site_kind_needed" } },
    when: () => true,
  }),
);

type SiteValues = z.input<typeof siteForm>;

interface SiteFieldsProps {
  form: ContractForm<SiteValues>;
}

const fenceStepM = 10;

export function valuesOf(site: Site): SiteValues {
  const { name, address, point, geofenceM, uf, version } = site;
  return {
    name,
    address,
    point,
    geofenceM,
    uf,
    version,
    kind: site.kindUnanswered ? undefined : site.kind,
    neighbourhood: site.neighbourhood ?? "",
    timeZone: site.timeZone as BrazilianZone,
    contactName: site.contactName ?? "",
    contactPhone: site.hasOwnPhone && site.contactPhone ? formatPhone(site.contactPhone) : "",
  };
}

export function SiteKindField({ form }: SiteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const options = siteKinds.map((value) => ({
    value,
    label: t(`organisations.kind.${value}`),
    description: t(`organisations.kind.${value}Text`),
  }));
  return (
    <FormField form={form} name="kind">
      {(field) => <RadioRows {...field} label={t("organisations.kind.label")} options={options} />}
    </FormField>
  );
}

export function NeighbourhoodField({ form }: SiteFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      form={form}
      name="neighbourhood"
      label={t("organisations.site.neighbourhood")}
      hint={t("organisations.site.neighbourhoodHint")}
      autoCapitalize="words"
    />
  );
}

export function SiteDetailFields({ form }: SiteFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SiteKindField form={form} />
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
      <NeighbourhoodField form={form} />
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

/** What is left to say about the server's proposal: nothing, once the manager has moved the point. */
export function ProposalNote({ point, proposal }: { point?: Point; proposal?: Proposal }): ReactElement | null {
  const { t } = useTranslation();
  if (point && !(proposal && samePoint(point, proposal.point))) return null;
  const proposed = proposal?.precision === "town" ? "proposedTown" : "proposedAddress";
  return <Note tone="waiting" icon={MapPin} text={t(`organisations.site.${point ? proposed : "notProposed"}`)} />;
}

/** The point, the fence around it, its time zone and, only near a border, the state. */
export function SitePointFields({ form }: SiteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, setValue } = form;
  const { geofenceM = geofenceLimitsM.usual, uf, timeZone } = useWatch({ control });
  const point = useWatch({ control, name: "point" });
  const { data: place } = usePlace(point);
  const leftChosenState = place && uf && !place.nearbyUfs.includes(uf);

  useEffect(() => {
    if (leftChosenState) setValue("uf", undefined);
  }, [leftChosenState, setValue]);

  // A zone that was chosen for one place says nothing about a point in another zone.
  const proposedZone = place?.timeZone;
  const lastProposedZone = useRef(proposedZone);
  useEffect(() => {
    if (lastProposedZone.current && lastProposedZone.current !== proposedZone) setValue("timeZone", undefined);
    lastProposedZone.current = proposedZone;
  }, [proposedZone, setValue]);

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
      {proposedZone && (
        <FormField form={form} name="timeZone">
          {(field) => (
            <Select
              {...field}
              value={clockOf(timeZone ?? proposedZone)}
              onChange={(clock) => field.onChange(zoneKeeping(clock, proposedZone))}
              label={t("organisations.site.timeZone")}
              hint={t("organisations.site.timeZoneHint")}
              options={clocks.map((value) => ({ value, label: t(`organisations.site.clock.behind${value}`) }))}
            />
          )}
        </FormField>
      )}
    </>
  );
}
