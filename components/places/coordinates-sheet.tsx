import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { useCheckPoint } from "@/hooks/places";
import { readCoordinates } from "@/shared/rules/coordinates";
import type { Point } from "@/shared/rules/vocabulary";

export function CoordinatesSheet({
  onPick,
  onClose,
}: {
  onPick: (point: Point) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [pasted, setPasted] = useState("");
  const [error, setError] = useState<string>();
  const check = useCheckPoint();

  function submit(): void {
    const { value, refusal } = readCoordinates(pasted);
    if (refusal) return setError(t(`refusals.${refusal.code as "coordinates_unreadable"}`));
    check.mutate(value, { onSuccess: () => onPick(value), onError: ({ message }) => setError(message) });
  }

  return (
    <Sheet
      visible
      title={t("places.picker.paste")}
      onClose={onClose}
      footer={<Button label={t("places.picker.usePoint")} busy={check.isPending} onPress={submit} />}
    >
      <TextField
        label={t("places.picker.coordinates")}
        hint={t("places.picker.coordinatesHint")}
        error={error}
        value={pasted}
        onChangeText={(text) => {
          setPasted(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
        maxLength={2000}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Sheet>
  );
}
