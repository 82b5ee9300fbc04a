import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TeamCard } from "@/components/teams/team-card";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ListScreen } from "@/components/ui/list-screen";
import { useLeaveTeam, useMyTeams } from "@/hooks/teams";
import type { Team } from "@/shared/contracts/teams";

export default function MyTeamsScreen(): ReactElement {
  const { t } = useTranslation();
  const leave = useLeaveTeam();
  const [leaving, setLeaving] = useState<Team>();
  const close = (): void => setLeaving(undefined);
  return (
    <>
      <ListScreen<Team>
        back
        title={t("teams.mine.title")}
        subtitle={t("teams.mine.effect")}
        query={useMyTeams()}
        renderItem={(team) => (
          <TeamCard team={team}>
            <Button
              small
              variant="secondary"
              label={t("teams.mine.leave")}
              spokenLabel={t("ui.labelled", { label: t("teams.mine.leave"), value: team.legalName })}
              onPress={() => setLeaving(team)}
            />
          </TeamCard>
        )}
        empty={{ icon: Users, title: t("teams.mine.emptyTitle"), text: t("teams.mine.emptyText") }}
      />
      {leaving && (
        <ConfirmSheet
          visible
          destructive
          title={leaving.legalName}
          text={t("teams.mine.leaveEffect")}
          confirmLabel={t("teams.mine.leave")}
          busy={leave.isPending}
          error={leave.error?.message}
          onConfirm={() => leave.mutate({ params: { id: leaving.id } }, { onSuccess: close })}
          onClose={close}
        />
      )}
    </>
  );
}
