import { randomInt, randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { Client } from "../support/client";
import { LiveCast } from "../support/live-cast";
import { launch } from "../support/server-process";

const retryAfterMs = 100;
const mostTries = 600;

/** Live servers on one database, and what their clients have been told. */
export class Fleet {
  readonly settings = {};
  readonly tally = { acknowledged: 0, retried: 0 };
  private readonly running = new Set<ReturnType<typeof launch>>();
  private readonly serving: { url: string; process: ReturnType<typeof launch> }[] = [];

  constructor(readonly cli: string) {}

  async add() {
    const process = launch(this.cli, ["serve"], this.settings);
    this.running.add(process);
    void process.ended.then(({ output }) => {
      if (this.running.has(process)) throw new Error(`A server died by itself.\n${output.slice(-3000)}`);
    });
    this.serving.push({ url: await process.ready(), process });
  }

  async killOldest() {
    const { process } = this.serving.shift();
    this.running.delete(process);
    await process.stop("SIGKILL");
  }

  /** Kills one worker of the newest server, and waits for the one that replaces it. */
  async killWorker(number) {
    const { output } = this.serving.at(-1).process;
    const pids = () => [
      ...output().matchAll(new RegExp(`"pid":(\\d+),"worker":${number},"msg":"a worker is serving`, "g")),
    ];
    const before = pids();
    process.kill(Number(before.at(-1)[1]), "SIGKILL");
    while (pids().length === before.length) await delay(retryAfterMs);
  }

  async killAll() {
    const processes = [...this.running];
    this.running.clear();
    this.serving.length = 0;
    await Promise.all(processes.map((process) => process.stop("SIGKILL")));
  }

  /** Sends to any server, and repeats under one Idempotency-Key until one gives a definite answer. */
  async deliver(accessToken, method, path, body) {
    const headers = { "idempotency-key": randomUUID() };
    for (let tries = 1; tries <= mostTries; tries++) {
      const { url, process } = this.serving[randomInt(this.serving.length)];
      const client = Object.assign(new Client(`${url}/api/v1`), { accessToken });
      const answer = await client.sendOnce(method, path, body, headers).catch(() => undefined);
      if (answer?.status === 500) {
        const logged = process
          .output()
          .split("\n")
          .filter((line) => line.includes(answer.headers.get("x-request-id")));
        throw new Error(`${method} ${path} answered 500.\n${logged.join("\n")}`);
      }
      if (answer && answer.status !== 503 && answer.status !== 429) {
        // Signing up has no key: after a lost answer, the repeat finds the account made.
        const status = tries > 1 && answer.body?.code === "email_taken" ? 200 : answer.status;
        if (method !== "get" && status < 300) this.tally.acknowledged++;
        return { ...answer, status };
      }
      this.tally.retried++;
      await delay(retryAfterMs);
    }
    throw new Error(`No server answered ${method} ${path}`);
  }

  cast() {
    const deliver = this.deliver.bind(this);
    class FleetClient extends Client {
      override sendOnce(method, path, body?) {
        return deliver(this.accessToken, method, path, body);
      }
    }
    class FleetCast extends LiveCast {
      protected override clientFor(account?) {
        return new FleetClient("", account);
      }
    }
    return new FleetCast("", this);
  }
}
