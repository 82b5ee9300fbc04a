import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Loaded } from "@/components/ui/loaded";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useMe } from "@/hooks/accounts";
import { useNotificationChoices, useSaveNotificationChoices } from "@/hooks/notifications";
import { notificationKinds, type NotificationKind, type Role } from "@/shared/rules/vocabulary";

const kindsSentTo: Record<Role, readonly NotificationKind[]> = {
  professional: notificationKinds,
  org_manager: ["application_update", "attendance", "payout", "credential", "case"],
  reviewer: ["case"],
};

export function NotificationChoices(): ReactElement {
  const { t } = useTranslation();
  const { user } = useMe();
  const choices = useNotificationChoices();
  const save = useSaveNotificationChoices();

  function renderSwitches(stored: NotificationKind[]): ReactElement[] {
    const muted = (save.isPending && save.variables?.body.mutedKinds) || stored;
    return kindsSentTo[user.role].map((kind) => (
      <SwitchRow
        key={kind}
        label={t(`notifications.kinds.${kind}`)}
        value={!muted.includes(kind)}
        onChange={(on) =>
          save.mutate({ body: { mutedKinds: on ? muted.filter((other) => other !== kind) : [...muted, kind] } })
        }
      />
    ));
  }

  return (
    <Section title={t("reach.kinds")} subtitle={t("notifications.choices.subtitle")}>
      <Loaded query={choices}>{({ mutedKinds }) => renderSwitches(mutedKinds)}</Loaded>
      {save.error && <Note tone="error" text={save.error.message} />}
    </Section>
  );
}
