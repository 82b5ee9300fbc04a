import Keyboard from "lucide-react-native/icons/keyboard";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { Rows } from "@/components/ui/rows";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";

const keys = ["j", "k", "l", "n", "s", "a", "r"] as const;

export function ShortcutsButton({ on, onChange }: { on: boolean; onChange: (on: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Keyboard} label={t("review.shortcuts")} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t("review.shortcuts")} onClose={() => setOpen(false)}>
        <Rows rows={keys.map((key) => ({ label: t(`review.keys.${key}`), value: key.toUpperCase() }))} />
        <SwitchRow label={t("review.useShortcuts")} value={on} onChange={onChange} />
      </Sheet>
    </>
  );
}
