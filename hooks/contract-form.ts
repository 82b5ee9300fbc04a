import { useEffect, useRef, useState } from "react";
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { errorMessage, Refused } from "@/lib/api/errors";
import { sendingDraft } from "@/lib/api/idempotency";
import { refusalMessage } from "@/lib/i18n/language";
import { readDraft, writeDraft } from "@/lib/offline/drafts";
import { issueRefusal } from "@/shared/contracts/issues";

export interface ContractForm<Values extends FieldValues, Parsed = unknown> extends UseFormReturn<Values> {
  /** A press handler: validates, runs `send` once however often it is tapped, and shows whatever `send` throws. */
  submit: (send: (values: Values, parsed: Parsed) => Promise<unknown>) => () => void;
  /** Puts a refusal's `fields` beside their fields, and any other failure in the form's note. */
  showFailure: (error: unknown) => void;
  /** The fields now on screen. An error about anything else goes in the form's note. */
  shownFields: Set<string>;
  /** Whether the form opened with a draft. */
  restored: boolean;
  /** Forgets the stored draft. The fields stay as they are. */
  discardDraft: () => void;
}

interface Options<Values> {
  defaultValues: DefaultValues<Values>;
  /** A name under which the typed values survive the app being killed, until they are sent. */
  draft?: string;
}

/** The field on screen that holds `path`: `homePoint` for `homePoint.lat`. */
function shownFieldOf(path: string, shownFields: Set<string>): string | undefined {
  return [...shownFields].find((name) => path === name || path.startsWith(`${name}.`));
}

/** A form validated by a contract's own schema, in the server's words. It holds values as typed, which is how they are sent. */
export function useContractForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  { defaultValues, draft }: Options<NoInfer<Values>>,
): ContractForm<Values, Parsed> {
  const [shownFields] = useState(() => new Set<string>());
  const [stored] = useState(() => (draft ? readDraft<object>(draft) : undefined));
  const [startingValues] = useState(() => ({ ...defaultValues, ...stored }));
  const sending = useRef(false);

  const form = useForm<Values>({
    defaultValues: startingValues,
    resolver: (values) => {
      const { error } = schema.safeParse(values, { reportInput: true });
      if (!error) return { values, errors: {} };
      const errors: FieldErrors<Values> = {};
      // Last to first, so that each field keeps its first complaint.
      for (const issue of [...error.issues].reverse()) {
        const path = issue.path.join(".");
        const name = shownFieldOf(path, shownFields) ?? (path || "form");
        set(errors, name, { type: issue.code, message: refusalMessage(issueRefusal(issue)) });
      }
      return { values: {}, errors };
    },
  });

  const { subscribe } = form;
  useEffect(() => {
    if (!draft) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values, name }) => name && writeDraft(draft, values),
    });
  }, [draft, subscribe]);

  const showFailure = (error: unknown): void => {
    const fields = error instanceof Refused ? Object.entries(error.fields) : [];
    if (fields.length === 0) form.setError("root.server", { message: errorMessage(error) });
    fields.forEach(([path, message], index) => {
      const name = shownFieldOf(path, shownFields) as Path<Values> | undefined;
      form.setError(name ?? "root.server", { message }, { shouldFocus: index === 0 });
    });
  };

  const discardDraft = (): void => {
    if (draft) writeDraft(draft, undefined);
  };

  const submit: ContractForm<Values, Parsed>["submit"] = (send) => () => {
    if (sending.current) return;
    sending.current = true;
    void form
      .handleSubmit(async (values) => {
        try {
          const run = (): Promise<unknown> => send(values, schema.parse(values));
          if (draft) writeDraft(draft, values);
          await (draft ? sendingDraft(draft, run) : run());
          discardDraft();
        } catch (error) {
          showFailure(error);
        }
      })()
      .finally(() => (sending.current = false));
  };

  return { ...form, submit, showFailure, shownFields, restored: stored !== undefined, discardDraft };
}
