import { once } from "node:events";
import { createServer } from "node:net";
import { createInterface } from "node:readline";

/** A mail server on loopback that keeps what it is sent. Set `refuses` to have it turn every recipient away. */
export async function startSmtp() {
  const smtp = { url: "", mails: [], refuses: false, close: () => server.close() };
  const server = createServer((socket) => {
    let mail, inData;
    const reply = (line) => socket.write(`${line}\r\n`);
    reply("220 test");
    socket.on("error", () => socket.destroy());
    createInterface({ input: socket, crlfDelay: Infinity }).on("line", (line) => {
      if (inData && line !== ".") return (mail.text += line.endsWith("=") ? line.slice(0, -1) : `${line}\n`);
      if (inData) smtp.mails.push(mail);
      if (line.startsWith("RCPT")) {
        if (smtp.refuses) return reply("550 no such mailbox");
        mail = { to: /<(.*)>/.exec(line)[1], text: "" };
      }
      inData = line === "DATA";
      return reply(inData ? "354 go on" : "250 ok");
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  smtp.url = `smtp://127.0.0.1:${server.address().port}`;
  return smtp;
}
