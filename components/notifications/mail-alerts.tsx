import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Loaded } from "@/components/ui/loaded";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/accounts";
import { useMailAlerts, useSaveMailAlerts } from "@/hooks/notifications";

function MailSwitch({ role, email }: { role: "professional" | "org_manager"; email: string }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveMailAlerts();
  return (
    <Loaded query={useMailAlerts()} skeletons={1}>
      {({ available, on }) =>
        available ? (
          <SwitchRow
            label={t("notifications.mail.label")}
            hint={t(`notifications.mail.hint.${role}`, { email })}
            value={save.isPending ? (save.variables?.body.on ?? on) : on}
            error={save.error?.message}
            onChange={(wanted) => save.mutate({ body: { on: wanted } })}
          />
        ) : (
          <Text tone="quiet">{t("refusals.mail_not_offered")}</Text>
        )
      }
    </Loaded>
  );
}

/** The switch for alerts by e-mail, or the reason why there is none. Reviewers are sent no mail. */
export function MailAlerts(): ReactElement | null {
  const { role, email } = useMe().user;
  return role === "reviewer" ? null : <MailSwitch role={role} email={email} />;
}
