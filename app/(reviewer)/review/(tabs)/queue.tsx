import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InboxButton } from "@/components/notifications/inbox-button";
import { CredentialCase } from "@/components/review/credential-case";
import { QueueCard } from "@/components/review/queue-card";
import { QueueFilterFields } from "@/components/review/queue-filters";
import { ShortcutsButton } from "@/components/review/shortcuts-button";
import { ListScreen } from "@/components/ui/list-screen";
import { SplitView } from "@/components/ui/split-view";
import { useIsWide } from "@/components/ui/use-is-wide";
import { useQueue, useReviewCase } from "@/hooks/credential-review";
import { useDraft } from "@/hooks/draft";
import { useNow } from "@/hooks/now";
import { hasShortcuts, useShortcuts } from "@/hooks/shortcuts";
import { useAfterTypingPause } from "@/hooks/typing-pause";
import type { QueueFilters } from "@/shared/contracts/credential-review";

const loadedAhead = 3;

function ChosenCase({
  id,
  ...props
}: { id: string } & Omit<ComponentProps<typeof CredentialCase>, "query">): ReactElement {
  return <CredentialCase {...props} query={useReviewCase(id)} />;
}

export default function ReviewQueue(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const now = useNow(60_000);
  const [typed, setTyped] = useState("");
  const search = useAfterTypingPause(typed) || undefined;
  const [choices, setChoices] = useState<QueueFilters>({});
  const [chosenId, setChosenId] = useState<string>();
  const [shortcuts, setShortcuts] = useDraft("review-shortcuts", true);
  const filters = { ...choices, search };
  const queue = useQueue(filters);
  const { items } = queue;
  const index = items.findIndex(({ id }) => id === chosenId);
  const next = items[index + 1] ?? items.find(({ id }) => id !== chosenId);
  const filtered = Object.values(filters).some(Boolean);

  function openNext(): void {
    if (index + loadedAhead >= items.length) queue.loadMore();
    setChosenId(next?.id);
  }
  useShortcuts({ j: next && openNext, k: () => setChosenId(items[index - 1]?.id ?? chosenId) }, shortcuts && isWide);

  const list = (
    <ListScreen
      title={t("review.title")}
      subtitle={t("review.subtitle")}
      actions={
        <>
          {hasShortcuts && isWide && <ShortcutsButton on={shortcuts} onChange={setShortcuts} />}
          <InboxButton />
        </>
      }
      header={
        <QueueFilterFields
          filters={filters}
          onChange={(change) => setChoices({ ...choices, ...change })}
          typed={typed}
          onType={setTyped}
        />
      }
      query={queue}
      renderItem={(credential) => (
        <QueueCard
          credential={credential}
          now={now}
          chosen={isWide && credential.id === chosenId}
          onPress={() => (isWide ? setChosenId(credential.id) : router.push(`/review/credentials/${credential.id}`))}
        />
      )}
      empty={{
        icon: ListChecks,
        title: t(filtered ? "review.noMatchTitle" : "review.emptyTitle"),
        text: t(filtered ? "review.noMatchText" : "review.emptyText"),
      }}
    />
  );

  return (
    <SplitView
      list={list}
      detail={
        chosenId && <ChosenCase id={chosenId} shortcuts={shortcuts} onNext={next && openNext} onDecided={openNext} />
      }
      placeholder={{
        icon: ListChecks,
        title: t("review.chooseTitle"),
        text: t("review.chooseText"),
        action: next && { label: t("review.start"), onPress: openNext },
      }}
    />
  );
}
