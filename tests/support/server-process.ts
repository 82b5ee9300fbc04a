import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";

export const strongSecret = () => randomBytes(32).toString("base64");

/** Runs a script with Node, on loopback and with none of the caller's own settings. */
export function launch(script, args, settings = {}, input = "") {
  const system = { PATH: process.env.PATH, SystemRoot: process.env.SystemRoot };
  const child = spawn(process.execPath, [script, ...args], {
    env: { ...system, HOST: "127.0.0.1", PORT: "0", ...settings },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", (text) => (output += text));
  child.stdin.on("error", () => undefined).end(input);
  const ended = once(child, "close").then(([code]) => ({ code, output }));

  return {
    ended,
    output: () => output,
    stop(signal: NodeJS.Signals = "SIGKILL") {
      child.kill(signal);
      return ended;
    },
    /** Its address, once it listens. */
    ready: () =>
      new Promise<string>((resolve, reject) => {
        const look = () => {
          const address = /ready at (http:\/\/[\w.]+:\d+)\D/.exec(output)?.[1];
          if (!address) return void child.stdout.once("data", look);
          resolve(address);
        };
        look();
        ended.then(() => reject(new Error(`The server stopped before it was ready.\n${output}`)), reject);
      }),
  };
}

export async function startProcess(script, args, settings = {}) {
  const running = launch(script, args, settings);
  return { ...running, url: await running.ready() };
}
