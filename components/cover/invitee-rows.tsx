import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContactButtons } from "@/components/cover/contact-buttons";
import { standingTones } from "@/components/cover/standing-tones";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Note } from "@/components/ui/note";
import { Rows } from "@/components/ui/rows";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/format";
import { useWithdrawInvitation } from "@/hooks/offers";
import type { Invitee } from "@/shared/contracts/offers";
import type { ShiftSummary } from "@/shared/contracts/shift-summary";

const shownAtFirst = 5;

type Progress = keyof typeof standingTones;

const progressOf = ({ standing, openedAt }: Invitee): Progress =>
  standing === "invited" && openedAt ? "opened" : standing;
const rankOf = (invitee: Invitee): number => Object.keys(standingTones).indexOf(progressOf(invitee));

interface SheetProps {
  shift: ShiftSummary;
  invitee: Invitee;
  onClose: () => void;
}

function InviteeSheet({ shift, invitee, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const withdraw = useWithdrawInvitation();
  const { id: professionalId, name, sentAt, openedAt, standing, preConfirmed } = invitee;
  const { timeZone } = shift.site;
  const stands = standing === "invited" || standing === "applied" || standing === "not_free";
  return (
    <Sheet visible title={name ?? t("notifications.someone")} onClose={onClose}>
      <Rows
        rows={[
          { label: t("cover.reach.sentAt"), value: format.moment(sentAt, timeZone) },
          openedAt !== null && { label: t("cover.reach.progress.opened"), value: format.moment(openedAt, timeZone) },
        ]}
      />
      {stands && <Text tone="quiet">{t(preConfirmed ? "alerts.preConfirmHint" : "cover.reach.plain")}</Text>}
      <ContactButtons {...invitee} />
      {withdraw.error && <Note tone="error" text={withdraw.error.message} />}
      {stands && (
        <Button
          small
          variant="objection"
          label={t("cover.reach.withdraw")}
          busy={withdraw.isPending}
          onPress={() =>
            withdraw.mutate({ params: { id: shift.id }, body: { professionalId } }, { onSuccess: onClose })
          }
        />
      )}
    </Sheet>
  );
}

export function InviteeRows({ shift, invitees }: { shift: ShiftSummary; invitees: Invitee[] }): ReactElement {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = invitees.find(({ id }) => id === chosenId);
  const shown = [...invitees].sort((a, b) => rankOf(a) - rankOf(b)).slice(0, all ? undefined : shownAtFirst);
  const labelOf = (progress: Progress): string =>
    t(
      progress === "opened" || progress === "invited"
        ? `cover.reach.progress.${progress}`
        : `alerts.standing.${progress}`,
    );
  return (
    <>
      <LinkRows>
        {shown.map((invitee) => (
          <LinkRow
            key={invitee.id}
            label={invitee.name ?? t("notifications.someone")}
            aside={<Badge tone={standingTones[progressOf(invitee)]} label={labelOf(progressOf(invitee))} />}
            onPress={() => setChosenId(invitee.id)}
          />
        ))}
      </LinkRows>
      {shown.length < invitees.length && (
        <Button
          small
          variant="link"
          label={t("cover.reach.all", { total: invitees.length })}
          onPress={() => setAll(true)}
        />
      )}
      {chosen && <InviteeSheet shift={shift} invitee={chosen} onClose={() => setChosenId(undefined)} />}
    </>
  );
}
