import type { Scene } from "./scene";

type Person = keyof Scene["people"];

/** A request that succeeds for the first person admitted. `ids` fill the path's parameters in order. */
export interface Sample {
  ids?: string[];
  query?: object;
  body?: object;
  file?: Buffer | string;
}

export type RouteTable = Record<string, [admitted: Person[], sample?: (s) => Sample]>;

// Who is admitted is written here and not read from the contracts, so that a contract widened by mistake fails.
export const professional: Person[] = ["professional"];
export const manager: Person[] = ["manager"];
export const reviewer: Person[] = ["reviewer"];
export const bothSides = [...professional, ...manager];
export const anyProfessional: Person[] = ["professional", "otherProfessional", "newProfessional"];
export const anyManager: Person[] = ["manager", "otherManager", "newManager"];
export const eitherRole = [...anyProfessional, ...anyManager];
export const signedIn = [...eitherRole, ...reviewer];
export const anyone: Person[] = ["nobody", "deleted", ...signedIn];

export const reason = "Checked with the ward";
export const on = ({ id }, body?): Sample => ({ ids: [id], body });
