import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useMe } from "@/hooks/accounts";
import { useRemoveManager } from "@/hooks/organisations";
import type { Manager } from "@/shared/contracts/organisations";

export function ManagerCard({ manager, removable }: { manager: Manager; removable: boolean }): ReactElement {
  const { t } = useTranslation();
  const remove = useRemoveManager();
  const [asking, setAsking] = useState(false);
  const { id, name, email } = manager;
  const isMe = useMe().user.id === id;
  const act = isMe ? "leave" : "remove";

  function close(): void {
    setAsking(false);
    remove.reset();
  }

  return (
    <Card>
      <CardHeading title={name} subtitle={email} aside={isMe && <Badge label={t("organisations.managers.you")} />} />
      {removable && (
        <Button
          small
          variant="objection"
          className="self-start"
          label={t(`organisations.managers.${act}`)}
          spokenLabel={isMe ? undefined : t("organisations.managers.removeNamed", { name })}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmSheet
        visible={asking}
        destructive
        title={t(`organisations.managers.${act}Title`, { name })}
        text={t(`organisations.managers.${act}Text`)}
        confirmLabel={t(`organisations.managers.${act}Action`)}
        busy={remove.isPending}
        error={remove.error?.message}
        onConfirm={() => remove.mutate({ params: { id } }, { onSuccess: close })}
        onClose={close}
      />
    </Card>
  );
}
