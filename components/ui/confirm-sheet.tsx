import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { Note } from "./note";
import { Sheet } from "./sheet";
import { Text } from "./text";

type Props = {
  visible: boolean;
  title: string;
  /** What will happen. */
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  text,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  error,
  onConfirm,
  children,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <>
      {error ? <Note tone="error" text={error} /> : null}
      <Button label={confirmLabel} variant={destructive ? "objection" : "primary"} busy={busy} onPress={onConfirm} />
      <Button label={cancelLabel ?? t("ui.notNow")} variant="secondary" disabled={busy} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={buttons}>
      {text ? (
        <Text tone="quiet" className="text-lead">
          {text}
        </Text>
      ) : null}
      {children}
    </Sheet>
  );
}
