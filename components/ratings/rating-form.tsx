import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import type { RatedSide } from "@/components/ratings/rated-side";
import { Button } from "@/components/ui/button";
import { StarInput } from "@/components/ui/star-input";
import { showToast } from "@/components/ui/toast";
import { useOnline } from "@/hooks/connection";
import { useContractForm } from "@/hooks/contract-form";
import { useRate } from "@/hooks/ratings";
import { rateAllocation } from "@/shared/contracts/ratings";
import { maxCommentLength } from "@/shared/rules/rating";

export function RatingForm({ allocationId, side }: { allocationId: string; side: RatedSide }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const rate = useRate();
  const form = useContractForm(rateAllocation.body, {
    defaultValues: { comment: "" },
    draft: `rating-${allocationId}`,
  });
  const send = form.submit(async (body) => {
    await rate.mutateAsync({ params: { id: allocationId }, body });
    showToast(t("ratings.sent"));
    if (router.canGoBack()) router.back();
  });
  return (
    <>
      <FormField form={form} name="stars">
        {(field) => (
          <StarInput
            {...field}
            label={t(`ratings.question.${side.target}`)}
            error={field.error && t("ratings.chooseStars")}
          />
        )}
      </FormField>
      <FormText
        form={form}
        name="comment"
        label={t("ratings.comment")}
        hint={t("ratings.commentHint")}
        multiline
        maxLength={maxCommentLength}
      />
      <FormError form={form} />
      <Button
        label={t("ratings.send")}
        busy={rate.isPending}
        disabled={!online}
        disabledReason={t("ratings.offline")}
        onPress={send}
      />
    </>
  );
}
