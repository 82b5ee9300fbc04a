import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { ManyAction } from "@/hooks/rota";
import type { Outcome } from "@/shared/contracts/rota";
import { groupedBy } from "@/shared/rules/grouped";

interface Props {
  action: ManyAction["action"];
  outcome: Outcome;
  /** Names the shift or the applicant with this id. */
  describe: (id: string) => string;
  onClose: () => void;
}

/** What was done to many at once, and under each reason, those to which it was not. */
export function OutcomeSheet({
  action,
  outcome: { done, invitations, refused },
  describe,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const title = done.length > 0 ? t(`rota.outcome.${action}`, { count: done.length }) : t("rota.outcome.nothing");
  return (
    <Sheet visible title={title} onClose={onClose}>
      {invitations > 0 && <Note tone="good" text={t("rota.outcome.invitations", { count: invitations })} />}
      {refused.length > 0 && (
        <Section title={t("rota.outcome.notDone")}>
          {groupedBy(refused, ({ name, message }) => `${name} ${message}`).map((alike, index) => {
            const [{ name, message: reason }] = alike;
            return (
              <Card key={index} stripe="bad">
                <Text variant="strong">
                  {name ? t("rota.outcome.notInvited", { replace: { name, reason } }) : reason}
                </Text>
                <Text tone="quiet">{alike.map(({ id }) => describe(id)).join("\n")}</Text>
              </Card>
            );
          })}
        </Section>
      )}
      <Button label={t("rota.outcome.close")} onPress={onClose} />
    </Sheet>
  );
}
