import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReasonSheet } from "@/components/review/reason-sheet";
import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import { useMeasure, type Measure } from "@/hooks/directory";

/** Suspends, reinstates or rechecks, after saying what will happen and asking why. */
export function MeasureButton({ measure, id, name }: { measure: Measure; id: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const write = useMeasure(measure);
  const destructive = measure.startsWith("suspend");
  const label = t(`review.measure.${measure}.label`);

  async function send(reason: string): Promise<void> {
    await write.mutateAsync({ params: { id }, body: { reason } });
    showToast(t(`review.measure.${measure}.done`), "success");
  }

  return (
    <>
      <Button
        small
        variant={destructive ? "objection" : "secondary"}
        label={label}
        spokenLabel={`${label}: ${name}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonSheet
          destructive={destructive}
          title={`${label}: ${name}`}
          text={t(`review.measure.${measure}.text`)}
          confirmLabel={label}
          draft={`${measure}-${id}`}
          send={send}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
