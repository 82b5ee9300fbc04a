import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DecisionPair } from "@/components/ui/decision-pair";
import { Note } from "@/components/ui/note";
import { ReasonBox } from "@/components/ui/reason-box";

type Answer<Send> = { label: string; write: { isPending: boolean; error: Error | null }; send: Send };

interface Props {
  title: string;
  asked: { reason: string | null; escalatedAt: string | null };
  /** What to weigh the request against. */
  context?: string;
  yes: Answer<() => void>;
  /** Its label asks for the reason. */
  no: Answer<(reason: string) => void> & { maxLength: number };
}

/** What a professional has asked for, in her words, over the two answers. */
export function Question({ title, asked, context, yes, no }: Props): ReactElement {
  const { t } = useTranslation();
  const [declining, setDeclining] = useState(false);
  const lines = [asked.reason && `“${asked.reason}”`, context, asked.escalatedAt && t("attendance.ask.withReviewers")];
  return (
    <>
      <Note tone="waiting" icon={MessageCircleQuestionMark} title={title} text={lines.filter(Boolean).join("\n")} />
      {yes.write.error && <Note tone="error" text={yes.write.error.message} />}
      {declining ? (
        <ReasonBox
          label={no.label}
          sendLabel={t("attendance.request.decline")}
          maxLength={no.maxLength}
          busy={no.write.isPending}
          error={no.write.error?.message}
          onCancel={() => setDeclining(false)}
          onSend={no.send}
        />
      ) : (
        <DecisionPair
          objection={{ label: t("attendance.request.decline"), onPress: () => setDeclining(true) }}
          approval={{ label: yes.label, busy: yes.write.isPending, onPress: yes.send }}
        />
      )}
    </>
  );
}
