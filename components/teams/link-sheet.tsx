import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShareMessage } from "@/components/cover/share-message";
import { Button } from "@/components/ui/button";
import { Loaded } from "@/components/ui/loaded";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import { readersZone } from "@/hooks/readers-zone";
import { sharedLink } from "@/hooks/shared-links";
import { useCreateTeamLink, useRevokeTeamLink, useTeamLink } from "@/hooks/teams";
import type { TeamLink } from "@/shared/contracts/teams";
import { spentLinkRefusal } from "@/shared/rules/team";

export function LinkSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const organisation = useMe().organisation?.legalName;
  const [create, revoke] = [useCreateTeamLink(), useRevokeTeamLink()];
  const failure = create.error ?? revoke.error;

  function renderLink(link: TeamLink | null): ReactElement {
    if (!link || spentLinkRefusal({ ...link, expiresAt: new Date(link.expiresAt) }, now)) {
      return (
        <>
          {link && <Note text={t("teams.link.spent")} />}
          <Button label={t("teams.link.create")} busy={create.isPending} onPress={() => create.mutate({})} />
        </>
      );
    }
    return (
      <>
        <ShareMessage message={t("teams.link.message", { organisation, link: sharedLink("team", link.id) })} />
        <Note
          text={t("teams.link.limits", { count: link.usesLeft, day: format.day(link.expiresAt, readersZone()) })}
          action={{ label: t("teams.link.revoke"), busy: revoke.isPending, onPress: () => revoke.mutate({}) }}
        />
      </>
    );
  }

  return (
    <Sheet visible title={t("teams.link.title")} onClose={onClose}>
      <Text tone="quiet">{t("teams.link.effect")}</Text>
      {failure && <Note tone="error" text={failure.message} />}
      <Loaded query={useTeamLink()} skeletons={1}>
        {({ link }) => renderLink(link)}
      </Loaded>
    </Sheet>
  );
}
