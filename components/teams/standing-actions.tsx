import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Pair } from "@/components/ui/pair";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useSetTeamStanding } from "@/hooks/teams";
import type { TeamPerson } from "@/shared/contracts/teams";

const standingAfter = { add: "member", remove: "none", block: "blocked", unblock: "none" } as const;
type Act = keyof typeof standingAfter;

/** Adds, removes, blocks or unblocks. Blocking says what it does first. */
export function StandingActions({ person, onDone }: { person: TeamPerson; onDone?: () => void }): ReactElement {
  const { t } = useTranslation();
  const change = useSetTeamStanding();
  const [blocking, setBlocking] = useState(false);
  const { id, name, standing, left } = person;

  const button = (act: Act): ButtonProps => ({
    small: true,
    className: "grow",
    label: t(`teams.act.${act}`),
    spokenLabel: t("ui.labelled", { label: t(`teams.act.${act}`), value: name }),
    busy: change.isPending && change.variables?.body.standing === standingAfter[act],
    onPress() {
      const onSuccess = (): void => {
        setBlocking(false);
        showToast(t(`teams.done.${act}`, { name }));
        onDone?.();
      };
      change.mutate({ params: { id }, body: { standing: standingAfter[act] } }, { onSuccess });
    },
  });

  function renderChoices(): ReactElement {
    if (standing === "blocked") return <Button {...button("unblock")} variant="secondary" />;
    if (blocking) {
      return (
        <Pair>
          <Button
            small
            variant="secondary"
            className="grow"
            label={t("ui.cancel")}
            onPress={() => setBlocking(false)}
          />
          <Button {...button("block")} variant="objection" />
        </Pair>
      );
    }
    return (
      <Pair>
        <Button {...button("block")} variant="objection" onPress={() => setBlocking(true)} />
        {standing === "member" && <Button {...button("remove")} variant="secondary" />}
        {standing === "none" && !left && <Button {...button("add")} />}
      </Pair>
    );
  }

  return (
    <>
      {left && standing === "none" && <Text tone="quiet">{t("refusals.team_left")}</Text>}
      {blocking && <Note text={t("teams.blockEffect")} />}
      {change.error && <Note tone="error" text={change.error.message} />}
      {renderChoices()}
    </>
  );
}
