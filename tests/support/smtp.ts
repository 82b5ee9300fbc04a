import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

function bodyOf(message: string) {
  const [, headers = "", body = ""] = /^(.*?)\r\n\r\n(.*)$/s.exec(message) ?? [];
  const unquoted = () => decodeURIComponent(body.replaceAll("=\r\n", "").replaceAll("%", "%25").replaceAll("=", "%"));
  return (headers.includes("quoted-printable") ? unquoted() : body).replaceAll("\r\n", "\n");
}

/** A mail server on loopback that keeps what it is sent. Set `refuses` to have it turn every recipient away. */
export async function startSmtp() {
  const smtp = { url: "", mails: [] as { to?: string; text: string }[], refuses: false, close: () => server.close() };
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, answer) => answer(smtp.refuses ? new Error("No such mailbox") : undefined),
    async onData(stream, { envelope }, answer) {
      smtp.mails.push({ to: envelope.rcptTo[0]?.address, text: bodyOf(await text(stream)) });
      answer();
    },
  });
  const listening = server.listen(0, "127.0.0.1");
  await once(listening, "listening");
  smtp.url = `smtp://127.0.0.1:${(listening.address() as AddressInfo).port}`;
  return smtp;
}
