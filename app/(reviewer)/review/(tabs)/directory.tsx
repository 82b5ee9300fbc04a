import { router, useLocalSearchParams } from "expo-router";
import BookUser from "lucide-react-native/icons/book-user";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InboxButton } from "@/components/notifications/inbox-button";
import { OrganisationEntry, ProfessionalEntry } from "@/components/review/directory-cards";
import { SearchField } from "@/components/review/search-field";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chips";
import { ListScreen } from "@/components/ui/list-screen";
import { Segmented } from "@/components/ui/segmented";
import { useFoundOrganisations, useFoundProfessionals } from "@/hooks/directory";
import { useAfterTypingPause } from "@/hooks/typing-pause";
import type { ListedOrganisation, ListedProfessional } from "@/shared/contracts/directory";

const kinds = ["professionals", "organisations"] as const;

function showList(kind: (typeof kinds)[number], suspended: boolean): void {
  router.setParams({ show: suspended ? `suspended-${kind}` : kind });
}

export default function Directory(): ReactElement {
  const { t } = useTranslation();
  // In the address, so that a notice can open the suspended organisations.
  const { show = "" } = useLocalSearchParams<{ show?: string }>();
  const kind = kinds.find((each) => show.endsWith(each)) ?? "professionals";
  const suspended = show.startsWith("suspended");
  const [typed, setTyped] = useState("");
  const search = useAfterTypingPause(typed) || undefined;
  const ofPeople = kind === "professionals";
  const people = useFoundProfessionals({ search, suspended }, ofPeople);
  const organisations = useFoundOrganisations({ search, suspended }, !ofPeople);

  const header = (
    <>
      <Segmented
        label={t("review.directory")}
        options={kinds.map((value) => ({ value, label: t(`review.${value}`) }))}
        value={kind}
        onChange={(chosen) => showList(chosen, suspended)}
      />
      <SearchField
        placeholder={t(ofPeople ? "review.searchPeople" : "review.searchOrganisations")}
        value={typed}
        onChangeText={setTyped}
      />
      <ChipRow label={t("review.filters")}>
        <Chip label={t("review.onlySuspended")} chosen={suspended} onPress={() => showList(kind, !suspended)} />
      </ChipRow>
    </>
  );

  return (
    <ListScreen<ListedProfessional | ListedOrganisation>
      title={t("review.directory")}
      subtitle={t("review.directoryText")}
      actions={<InboxButton />}
      header={header}
      query={ofPeople ? people : organisations}
      renderItem={(entry) =>
        "cnpj" in entry ? (
          <OrganisationEntry organisation={entry} />
        ) : (
          <ProfessionalEntry person={entry} onPress={() => router.push(`/review/professionals/${entry.id}`)} />
        )
      }
      empty={{ icon: BookUser, title: t("review.noMatchTitle"), text: t("review.noMatchText") }}
    />
  );
}
