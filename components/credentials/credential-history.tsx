import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import type { CredentialAct } from "@/shared/contracts/credentials";
import { credentialDate, credentialTimeZone } from "@/shared/rules/credential-validity";
import { siteTime } from "@/shared/rules/schedule";

// prettier-ignore
const actions = [
  "submitted", "resubmitted", "corrected", "viewed", "approved", "rejected",
  "expired", "suspended", "reinstated", "recheck", "name_changed", "cpf_changed",
] as const;

function Act({ act }: { act: CredentialAct }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const action = actions.find((each) => each === act.action);
  const source = (act.facts.councilCheck as { source: string | null } | undefined)?.source;
  const when = `${format.date(credentialDate(new Date(act.at)))} ${siteTime(act.at, credentialTimeZone)}`;
  return (
    <View role="listitem" className="gap-0.5 border-l-2 border-hairline pl-3">
      <Text variant="label">{action ? t(`credentials.act.${action}`) : act.action}</Text>
      <Text variant="detail" tone="quiet">
        {[when, act.reviewerName].filter(Boolean).join(" · ")}
      </Text>
      {source ? (
        <Text variant="detail" tone="quiet">
          {t("credentials.lookedUpAt", { source })}
        </Text>
      ) : null}
      {act.note ? <Text selectable>{act.note}</Text> : null}
    </View>
  );
}

export function CredentialHistory({ acts }: { acts: CredentialAct[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="list" aria-label={t("credentials.history")} className="gap-3">
      {acts.map((act) => (
        <Act key={act.id} act={act} />
      ))}
    </View>
  );
}
