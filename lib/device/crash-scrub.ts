import type { Event } from "@bugsnag/expo";

/** The engine words these itself. Any other message may hold a name, which no pattern can recognise. */
const engineErrors = ["TypeError", "ReferenceError", "RangeError"];

const quoted = /(["'`])(.*?)\1/gs;
const identifier = /^[a-z_$][\w$]{0,24}$/;
/** E-mails, addresses, tokens, and anything with a digit: CPFs, phones, positions and ids. */
const telling = /\S*(?:[@\d]|:\/\/|[\w-]{25})\S*/g;

function scrubMessage(errorClass: string, message: string): string {
  if (!engineErrors.includes(errorClass)) return "[removed]";
  return message
    .slice(0, 300)
    .replace(quoted, (whole, _quote, text: string) => (identifier.test(text) ? whole : "[removed]"))
    .replace(telling, "[removed]");
}

/** Leaves where the code failed, and on what kind of device. Nothing says who, where or on which record. */
export function scrubReport(report: Event): void {
  for (const error of report.errors) {
    error.errorMessage = scrubMessage(error.errorClass, error.errorMessage);
    // A stack begins with the message, and lines of it are read as frames with no line number.
    error.stacktrace = error.stacktrace
      .filter((frame) => frame.lineNumber !== undefined)
      .map(({ code: _, ...frame }) => ({ ...frame, file: frame.file.replace(/[?#].*/, "") }));
  }
  // Left empty, these are filled in by Bugsnag with the sender's IP address.
  report.setUser("[NOT COLLECTED]");
  report.request = { clientIp: "[NOT COLLECTED]" };
  report.context = undefined;
  report.breadcrumbs = [];
  report.device = { ...report.device, id: undefined, hostname: undefined };
  for (const section of Object.keys((report as Event & { _metadata: object })._metadata)) report.clearMetadata(section);
}
