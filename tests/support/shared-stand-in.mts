// A stand-in on a database that it shares with others. The plantonista command offers no such thing, on purpose.
import { readSettings } from "@/server/settings";
import { startStandIn } from "@/server/stand-in/start-stand-in";

const { url } = await startStandIn(readSettings("stand-in", process.env), process.argv[2]);
console.log(`ready at ${url}`);
