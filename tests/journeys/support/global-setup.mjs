// Writing it again is cheap, and lets the journeys run on a bare `expo export` too.
export { buildServiceWorker as default } from "../../../scripts/build-service-worker.mjs";
