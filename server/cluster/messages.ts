// How a worker asks the primary's referee, and how the primary answers.
import type { Worker } from "node:cluster";
import type { Counted, EndTurn, Line, Referee } from "@/server/cluster/referee";

type Question =
  { ask: "turn"; line: Line } | { ask: "end_turn" } | { ask: "count"; key: string; amount: number; windowMs: number };

type Asked = Question & { id: number };

interface Reply {
  id: number;
  answer: boolean | Counted;
}

/** A closed channel means that the other process is ending, which its `exit` or `disconnect` event deals with. */
const ignoreClosedChannel = (): void => undefined;

export class RemoteReferee implements Referee {
  private readonly waiting = new Map<number, (answer: Reply["answer"]) => void>();
  private lastId = 0;

  constructor() {
    process.on("message", ({ id, answer }: Reply) => {
      this.waiting.get(id)?.(answer);
      this.waiting.delete(id);
    });
  }

  async takeTurn(line: Line): Promise<EndTurn | undefined> {
    const id = ++this.lastId;
    return (await this.ask({ id, ask: "turn", line })) ? () => this.send({ id, ask: "end_turn" }) : undefined;
  }

  count(key: string, amount: number, windowMs: number): Promise<Counted> {
    return this.ask({ id: ++this.lastId, ask: "count", key, amount, windowMs }) as Promise<Counted>;
  }

  private ask(question: Asked): Promise<Reply["answer"]> {
    return new Promise((resolve) => {
      this.waiting.set(question.id, resolve);
      this.send(question);
    });
  }

  private send(question: Asked): void {
    process.send?.(question, ignoreClosedChannel);
  }
}

/** Answers one worker's questions, and ends its turns if it dies. */
export function refereeFor(worker: Worker, referee: Referee): void {
  const turns = new Map<number, Promise<EndTurn | undefined>>();
  const reply = (message: Reply): boolean => worker.send(message, ignoreClosedChannel);
  const endTurn = (id: number): void => {
    void turns.get(id)?.then((end) => end?.());
    turns.delete(id);
  };
  worker.on("message", async (asked: Asked) => {
    const { id } = asked;
    if (asked.ask === "count") reply({ id, answer: await referee.count(asked.key, asked.amount, asked.windowMs) });
    if (asked.ask === "end_turn") endTurn(id);
    if (asked.ask === "turn") {
      const turn = referee.takeTurn(asked.line);
      turns.set(id, turn);
      const granted = (await turn) !== undefined;
      if (!granted) turns.delete(id);
      reply({ id, answer: granted });
    }
  });
  // Its last messages can arrive after `exit`, but never after the channel has closed.
  worker.process.once("disconnect", () => [...turns.keys()].forEach(endTurn));
}
