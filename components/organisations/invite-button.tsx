import Copy from "lucide-react-native/icons/copy";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useCopy } from "@/hooks/clipboard";
import { useCreateInvite } from "@/hooks/organisations";

function InviteSheet({ code, onClose }: { code: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { copy, copied } = useCopy();
  const label = t(copied ? "organisations.managers.copied" : "organisations.managers.copy");
  return (
    <Sheet
      visible
      title={t("organisations.managers.inviteTitle")}
      onClose={onClose}
      footer={<Button icon={Copy} label={label} onPress={() => copy(code)} />}
    >
      <Text tone="quiet">{t("organisations.managers.inviteText")}</Text>
      <Card chosen>
        <Text variant="figure" tone="accent" center selectable>
          {code}
        </Text>
      </Card>
      <Note text={t("organisations.managers.inviteLimit")} />
    </Sheet>
  );
}

export function InviteButton(): ReactElement {
  const { t } = useTranslation();
  const invite = useCreateInvite();
  return (
    <>
      <Button
        icon={UserPlus}
        label={t("organisations.managers.invite")}
        busy={invite.isPending}
        onPress={() => invite.mutate({}, { onError: ({ message }) => showToast(message, "error") })}
      />
      {invite.data && <InviteSheet code={invite.data.code} onClose={invite.reset} />}
    </>
  );
}
