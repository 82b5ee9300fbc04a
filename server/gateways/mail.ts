import { createTransport } from "nodemailer";
import { StartupError, type Settings } from "@/server/settings";

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<unknown>;
}

/** The operator's own SMTP server, if they set one. */
export function openMailer({ smtpUrl, mailFrom }: Settings): Mailer | undefined {
  if (!smtpUrl) return undefined;
  if (!mailFrom) throw new StartupError("MAIL_FROM: must be set with SMTP_URL, to the address that mail comes from");
  const transport = createTransport(smtpUrl);
  return { send: (mail) => transport.sendMail({ ...mail, from: mailFrom }) };
}
