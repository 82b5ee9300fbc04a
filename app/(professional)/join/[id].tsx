import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TeamCard } from "@/components/teams/team-card";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { PendingScreen } from "@/components/ui/pending-screen";
import { Screen } from "@/components/ui/screen";
import { useJoinTeam, useLinkedTeam } from "@/hooks/teams";

export default function JoinTeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLinkedTeam(id);
  const join = useJoinTeam();
  const team = query.data;
  if (!team) return <PendingScreen back title={t("teams.join.title")} query={query} />;

  const footer = team.member ? (
    <Button label={t("teams.join.seeShifts")} onPress={() => router.dismissTo("/feed")} />
  ) : (
    <Button label={t("teams.join.action")} busy={join.isPending} onPress={() => join.mutate({ params: { id } })} />
  );
  return (
    <Screen back title={t("teams.join.title")} footer={footer}>
      <TeamCard team={team} />
      {team.member ? (
        <Note
          outcome
          tone="good"
          title={t("teams.join.joined")}
          text={t("teams.join.next")}
          action={{ label: t("busy.add"), onPress: () => router.push("/busy-hours") }}
        />
      ) : (
        <Note tone="reassurance" text={t("teams.mine.effect")} />
      )}
      {join.error && <Note tone="error" text={join.error.message} />}
    </Screen>
  );
}
