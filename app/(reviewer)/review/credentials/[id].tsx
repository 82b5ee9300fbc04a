import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CredentialCase } from "@/components/review/credential-case";
import { useReviewCase } from "@/hooks/credential-review";

export default function CredentialReview(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReviewCase(id);
  const nextId = query.data?.nextId;
  const openNext = nextId ? () => router.setParams({ id: nextId }) : undefined;
  return (
    <CredentialCase
      back
      query={query}
      onNext={openNext}
      onDecided={openNext ?? (() => router.dismissTo("/review/queue"))}
    />
  );
}
