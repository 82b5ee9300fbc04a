import type { z } from "zod";
import type { Refusal } from "@/shared/rules/refusal";

/** Turns a schema's complaint into a refusal, so that a form and the server word it alike. Parse with `reportInput`. */
export function issueRefusal(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): Refusal {
  switch (issue.code) {
    case "custom":
      return (issue.params?.refusal as Refusal | undefined) ?? { code: "bad_format" };
    case "invalid_type":
      return issue.input == null ? { code: "required" } : { code: "wrong_type", details: { expected: issue.expected } };
    case "invalid_value":
      return { code: issue.input == null ? "required" : "not_an_option" };
    case "too_small": {
      const details = { minimum: Number(issue.minimum) };
      if (issue.origin === "string") return issue.input === "" ? { code: "required" } : { code: "too_short", details };
      return { code: issue.origin === "array" ? "too_few" : "too_small", details };
    }
    case "too_big": {
      const details = { maximum: Number(issue.maximum) };
      if (issue.origin === "string") return { code: "too_long", details };
      return { code: issue.origin === "array" ? "too_many" : "too_big", details };
    }
    default:
      return { code: "bad_format" };
  }
}
