// V8 lets dead buffers pile up to 64 MB and more in each process before it looks for them. With several workers taking
// uploads, that alone would pass the memory that uploads may use.
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

setFlagsFromString("--expose-gc");
const collect = runInNewContext("gc") as (options?: { type: "minor" }) => void;

const collectEveryBytes = 8 * 2 ** 20;

function collectorOf(options?: { type: "minor" }): (droppedBytes: number) => void {
  let piledBytes = 0;
  return (droppedBytes) => {
    piledBytes += droppedBytes;
    if (piledBytes < collectEveryBytes) return;
    piledBytes = 0;
    // Later, when the caller no longer refers to them.
    setImmediate(() => (options ? collect(options) : collect()));
  };
}

/** For buffers that lived a moment, which a collection of about a millisecond finds. */
export const droppedChunk = collectorOf({ type: "minor" });

/** For buffers that lived through a whole request, which only a full collection finds. */
export const droppedFiles = collectorOf();
