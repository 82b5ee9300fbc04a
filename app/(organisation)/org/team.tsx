import Link2 from "lucide-react-native/icons/link-2";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "@/components/review/search-field";
import { LinkSheet } from "@/components/teams/link-sheet";
import { PersonCard } from "@/components/teams/person-card";
import { Button } from "@/components/ui/button";
import { ListScreen } from "@/components/ui/list-screen";
import { Segmented } from "@/components/ui/segmented";
import { useTeam } from "@/hooks/teams";
import { useAfterTypingPause } from "@/hooks/typing-pause";
import type { TeamPerson } from "@/shared/contracts/teams";
import type { TeamStanding } from "@/shared/rules/team";

const tabs = ["member", "none", "blocked"] as const;

export default function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<TeamStanding>("member");
  const [typed, setTyped] = useState("");
  const [linking, setLinking] = useState(false);
  const search = useAfterTypingPause(typed);
  const whyEmpty = search ? "search" : tab;
  return (
    <>
      <ListScreen<TeamPerson>
        back
        title={t("teams.title")}
        subtitle={t("teams.subtitle")}
        header={
          <>
            <Button icon={Link2} label={t("teams.link.title")} onPress={() => setLinking(true)} />
            <Segmented
              label={t("teams.title")}
              options={tabs.map((value) => ({ value, label: t(`teams.tab.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            <SearchField placeholder={t("teams.searchHint")} value={typed} onChangeText={setTyped} />
          </>
        }
        query={useTeam(tab, search)}
        renderItem={(person) => <PersonCard person={person} />}
        empty={{ icon: Users, title: t(`teams.empty.${whyEmpty}.title`), text: t(`teams.empty.${whyEmpty}.text`) }}
      />
      {linking && <LinkSheet onClose={() => setLinking(false)} />}
    </>
  );
}
