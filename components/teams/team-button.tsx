import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StandingActions } from "@/components/teams/standing-actions";
import { Button } from "@/components/ui/button";
import { Loaded } from "@/components/ui/loaded";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useTeamPerson } from "@/hooks/teams";

type Props = { professionalId: string; name: string };

export function StandingSheet({ professionalId, name, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={name} onClose={onClose}>
      <Loaded query={useTeamPerson(professionalId)} skeletons={1}>
        {(person) => (
          <>
            <Text tone="quiet">{t(`teams.standing.${person.standing}`)}</Text>
            <StandingActions person={person} onDone={onClose} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

/** Beside an applicant or someone who worked a shift: add them to the team, or block them. */
export function TeamButton(props: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="secondary"
        className="grow"
        icon={Users}
        label={t("teams.title")}
        spokenLabel={t("ui.labelled", { label: t("teams.title"), value: props.name })}
        onPress={() => setOpen(true)}
      />
      {open && <StandingSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
