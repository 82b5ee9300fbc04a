import cluster from "node:cluster";
import { RemoteReferee } from "@/server/cluster/messages";
import { LocalReferee, type Line, type Referee } from "@/server/cluster/referee";
import { Refused } from "@/server/services/refused";

/** The primary sets this for each worker, counting from 0. A replacement gets the number of the one that died. */
export const workerNumberVariable = "PLANTONISTA_WORKER";

export const workerNumber =
  cluster.isWorker && process.env[workerNumberVariable] ? Number(process.env[workerNumberVariable]) : undefined;

export const referee: Referee = workerNumber === undefined ? new LocalReferee() : new RemoteReferee();

/** Runs `work` when its turn comes, counting all of the server's processes. A full line refuses it at once. */
export async function inTurn<Result>(line: Line, work: () => Promise<Result>): Promise<Result> {
  const endTurn = await referee.takeTurn(line);
  if (!endTurn) throw new Refused(429, { code: "server_busy" });
  try {
    return await work();
  } finally {
    endTurn();
  }
}
