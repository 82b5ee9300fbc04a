import LogOut from "lucide-react-native/icons/log-out";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useSignOut } from "@/hooks/accounts";

/** Asks first only when signing out would lose something. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { warnings, signOut, isPending } = useSignOut();
  const [losses, setLosses] = useState<string[]>([]);

  function ask(): void {
    const found = warnings();
    if (found.length > 0) setLosses(found);
    else signOut();
  }

  return (
    <>
      <Button variant="secondary" icon={LogOut} label={t("welcome.signOut")} busy={isPending} onPress={ask} />
      <ConfirmSheet
        visible={losses.length > 0}
        title={t("settings.signOut.title")}
        text={losses.join("\n\n")}
        confirmLabel={t("settings.signOut.anyway")}
        cancelLabel={t("settings.signOut.stay")}
        destructive
        busy={isPending}
        onConfirm={signOut}
        onClose={() => setLosses([])}
      />
    </>
  );
}
