import UserSearch from "lucide-react-native/icons/user-search";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FoundCard } from "@/components/notifications/found-card";
import { Chips } from "@/components/ui/chips";
import { ListScreen } from "@/components/ui/list-screen";
import { SwitchRow } from "@/components/ui/switch-row";
import { useProfessionalSearch, type SearchFilters } from "@/hooks/professional-search";
import type { FoundProfessional } from "@/shared/contracts/professional-search";

const widestKm = 100;
const reachesKm = [10, 25, 50, widestKm];
const anyRating = 0;
const lowestRatings = [4, 4.5];

interface Props {
  site: { id: string; uf: string };
  wanted: Pick<SearchFilters, "specialty" | "shiftId">;
  /** Says what is searched for, above the distance and the rating. */
  children: ReactNode;
}

export function SearchResults({ site, wanted, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [withinKm, setWithinKm] = useState(25);
  const [minRating, setMinRating] = useState(anyRating);
  const [preConfirmed, setPreConfirmed] = useState(false);
  const found = useProfessionalSearch(site.id, { ...wanted, withinKm, minRating: minRating || undefined });
  const canWiden = withinKm < widestKm || minRating !== anyRating;

  function widen(): void {
    setWithinKm(widestKm);
    setMinRating(anyRating);
  }

  return (
    <ListScreen<FoundProfessional>
      back
      title={t("alerts.title")}
      subtitle={t("alerts.subtitle")}
      header={
        <>
          {children}
          <Chips
            scroll
            label={t("alerts.distance")}
            options={reachesKm.map((km) => ({ value: km, label: t("alerts.upToKm", { km }) }))}
            value={withinKm}
            onChange={setWithinKm}
          />
          <Chips
            scroll
            label={t("alerts.rating")}
            options={[
              { value: anyRating, label: t("alerts.anyRating") },
              ...lowestRatings.map((stars) => ({ value: stars, label: t("alerts.ratedFrom", { stars }) })),
            ]}
            value={minRating}
            onChange={setMinRating}
          />
          <SwitchRow
            label={t("alerts.preConfirm")}
            hint={t("alerts.preConfirmHint")}
            value={preConfirmed}
            onChange={setPreConfirmed}
          />
        </>
      }
      query={found}
      renderItem={(professional) => (
        <FoundCard professional={professional} siteUf={site.uf} shiftId={wanted.shiftId} preConfirmed={preConfirmed} />
      )}
      empty={{
        icon: UserSearch,
        title: t("alerts.emptyTitle"),
        text: t(canWiden ? "alerts.emptyText" : "alerts.emptyAtWidest"),
        action: canWiden ? { label: t("alerts.widen"), onPress: widen } : undefined,
      }}
    />
  );
}
