import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayeePage } from "@/components/payouts/payee-page";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { PendingScreen } from "@/components/ui/pending-screen";
import { Screen } from "@/components/ui/screen";
import { StepProgress } from "@/components/ui/step-progress";
import { useDueAfter } from "@/hooks/transfers";

/** Walks through everyone who is due, one Pix each, without returning to the list. */
export default function PayDueScreen(): ReactElement {
  const { t } = useTranslation();
  const [passed, setPassed] = useState<{ id: string; paid: boolean }[]>([]);
  const [currentId, setCurrentId] = useState<string>();
  const due = useDueAfter(passed.at(-1)?.id);
  const isFresh = due.isFetchedAfterMount && due.isSuccess;
  const next = isFresh ? due.data.items[0] : undefined;
  // Held by id, so that nobody who falls due meanwhile takes the place of the person on screen.
  if (!currentId && next) setCurrentId(next.id);
  const frame = { back: true, title: t("payments.walk.title") };

  if (currentId) {
    const moveOn = (paid: boolean): void => {
      setPassed([...passed, { id: currentId, paid }]);
      setCurrentId(undefined);
    };
    const above = (
      <StepProgress step={passed.length + 1} total={passed.length + Math.max(1, due.data?.remaining ?? 1)} />
    );
    const actions = <IconButton icon={SkipForward} label={t("payments.walk.skip")} onPress={() => moveOn(false)} />;
    return (
      <PayeePage key={currentId} id={currentId} frame={{ ...frame, above, actions }} onPaid={() => moveOn(true)} />
    );
  }
  if (!isFresh) return <PendingScreen {...frame} query={due} />;

  const count = passed.filter(({ paid }) => paid).length;
  const skipped = passed.length - count;
  return (
    <Screen {...frame}>
      <EmptyState
        icon={CircleCheck}
        title={t("payments.walk.done", { count })}
        text={skipped > 0 ? t("payments.walk.skipped", { count: skipped }) : t("payments.walk.nobodyLeft")}
        action={{ label: t("payments.pay.allPayments"), onPress: () => router.dismissTo("/org/payments") }}
      />
    </Screen>
  );
}
