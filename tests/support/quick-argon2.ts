// Hashing passwords took a third of the API tests' time. The run on PostgreSQL, where sign-ins race, keeps the real cost.
import { createRequire } from "node:module";

const argon2 = createRequire(import.meta.url)("@node-rs/argon2");

export const verify = argon2.verify;
export const hash = (password) => argon2.hash(password, { memoryCost: 8, timeCost: 1 });
