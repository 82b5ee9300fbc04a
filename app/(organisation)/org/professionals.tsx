import { router, useLocalSearchParams } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchResults } from "@/components/notifications/search-results";
import { EmptyState } from "@/components/ui/empty-state";
import { Loaded } from "@/components/ui/loaded";
import { Note } from "@/components/ui/note";
import { PendingScreen } from "@/components/ui/pending-screen";
import { Screen } from "@/components/ui/screen";
import { Select } from "@/components/ui/select";
import { useFormat } from "@/hooks/format";
import { useSites } from "@/hooks/organisations";
import { useShift } from "@/hooks/shifts";
import { specialties, type Specialty } from "@/shared/rules/vocabulary";

function ForShift({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useShift(shiftId);
  const shift = query.data;
  if (!shift) return <PendingScreen back title={t("alerts.title")} query={query} />;
  const terms = [
    t(`common.specialty.${shift.specialty}`),
    shift.site.name,
    format.schedule(shift, shift.site.timeZone),
  ];
  return (
    <SearchResults site={shift.site} wanted={{ shiftId }}>
      <Note title={t("alerts.forShift")} text={terms.join(" · ")} />
    </SearchResults>
  );
}

function NearSite(): ReactElement {
  const { t } = useTranslation();
  const sites = useSites();
  const [siteId, setSiteId] = useState<string>();
  const [specialty, setSpecialty] = useState<Specialty | "any">("any");
  const site = sites.items.find(({ id }) => id === siteId) ?? sites.items[0];
  if (!site) {
    const addSite = { label: t("alerts.addSite"), onPress: () => router.push("/org/sites/new") };
    return (
      <Screen back title={t("alerts.title")}>
        <Loaded query={sites}>
          {() => (
            <EmptyState icon={MapPin} title={t("alerts.noSiteTitle")} text={t("alerts.noSiteText")} action={addSite} />
          )}
        </Loaded>
      </Screen>
    );
  }
  return (
    <SearchResults site={site} wanted={{ specialty: specialty === "any" ? undefined : specialty }}>
      {sites.items.length > 1 && (
        <Select
          label={t("alerts.site")}
          options={sites.items.map(({ id, name }) => ({ value: id, label: name }))}
          value={site.id}
          onChange={setSiteId}
        />
      )}
      <Select<Specialty | "any">
        label={t("alerts.specialty")}
        options={[
          { value: "any", label: t("alerts.anySpecialty") },
          ...specialties.map((value) => ({ value, label: t(`common.specialty.${value}`) })),
        ]}
        value={specialty}
        onChange={setSpecialty}
      />
    </SearchResults>
  );
}

export default function FindProfessionalsScreen(): ReactElement {
  const { shiftId } = useLocalSearchParams<{ shiftId?: string }>();
  return shiftId ? <ForShift shiftId={shiftId} /> : <NearSite />;
}
