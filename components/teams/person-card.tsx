import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContactButtons } from "@/components/cover/contact-buttons";
import { InviteButton } from "@/components/notifications/invite-button";
import { StandingActions } from "@/components/teams/standing-actions";
import { StandingSheet } from "@/components/teams/team-button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { IconButton } from "@/components/ui/icon-button";
import { Stars } from "@/components/ui/stars";
import { View } from "@/components/ui/view";
import type { TeamPerson } from "@/shared/contracts/teams";

export function PersonCard({ person }: { person: TeamPerson }): ReactElement {
  const { t } = useTranslation();
  const [managing, setManaging] = useState(false);
  const { id, name, specialties, ratingAvg, ratingCount, standing } = person;
  const worksAs = specialties.map((specialty) => t(`common.specialty.${specialty}`)).join(", ");
  return (
    <Card testID="team-person">
      <CardHeading
        title={name}
        subtitle={worksAs || t("teams.uncovered")}
        aside={<Stars value={ratingAvg} count={ratingCount} />}
      />
      {standing === "member" ? (
        <>
          <ContactButtons {...person} />
          <View className="flex-row items-end gap-2.5">
            <View className="flex-1 gap-2">{worksAs ? <InviteButton professional={person} preConfirmed /> : null}</View>
            <IconButton icon={Ellipsis} label={t("teams.more", { name })} onPress={() => setManaging(true)} />
          </View>
        </>
      ) : (
        <StandingActions person={person} />
      )}
      {managing && <StandingSheet professionalId={id} name={name} onClose={() => setManaging(false)} />}
    </Card>
  );
}
