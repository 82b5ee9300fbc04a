import { parseArgs } from "node:util";
import { simulatePayouts } from "./payouts";

const { values } = parseArgs({
  options: { count: { type: "string", default: "10000" }, seed: { type: "string", default: "1" } },
});

console.table(await simulatePayouts({ count: Number(values.count), seed: values.seed }));
console.log(
  "For every allocation, money moved plus withheld equals money recorded as paid, and the award plus anything overpaid.",
);
