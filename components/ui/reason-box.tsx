import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { Pair } from "./pair";
import { TextField } from "./text-field";
import { View } from "./view";

type Props = {
  label: string;
  hint?: string;
  sendLabel: string;
  onSend: (reason: string) => void;
  onCancel: () => void;
  busy?: boolean;
  error?: string;
  maxLength?: number;
};

/** Asks why, in the place where the decision is made. The text stays if sending fails. */
export function ReasonBox({
  sendLabel,
  onSend,
  onCancel,
  busy,
  error,
  maxLength = 500,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState("");
  const [tried, setTried] = useState(false);
  const isBlank = reason.trim() === "";

  function send(): void {
    setTried(true);
    if (!isBlank) onSend(reason.trim());
  }

  return (
    <View className="gap-3">
      <TextField
        {...field}
        multiline
        autoFocus
        maxLength={maxLength}
        value={reason}
        onChangeText={setReason}
        error={tried && isBlank ? t("ui.reasonNeeded") : error}
      />
      <Pair>
        <Button label={t("ui.cancel")} variant="secondary" small className="grow" disabled={busy} onPress={onCancel} />
        <Button label={sendLabel} small className="grow" busy={busy} onPress={send} />
      </Pair>
    </View>
  );
}
