import { createTransport } from "nodemailer";
import { StartupError, type Settings } from "@/server/settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Where people open the app, if the operator said. Without it a mail has no link. */
  appUrl?: string;
  send(mail: Mail): Promise<unknown>;
}

/** Nodemailer's own are up to ten minutes, by when an alert would have been claimed and sent again. */
const timeLimitsMs = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** The operator's own SMTP server, if they set one. */
export function openMailer({ smtpUrl, mailFrom, publicUrl }: Settings): Mailer | undefined {
  if (!smtpUrl) return undefined;
  if (!mailFrom) throw new StartupError("MAIL_FROM: must be set with SMTP_URL, to the address that mail comes from");
  const transport = createTransport({ url: smtpUrl, ...timeLimitsMs });
  return { appUrl: publicUrl?.replace(/\/+$/, ""), send: (mail) => transport.sendMail({ ...mail, from: mailFrom }) };
}
