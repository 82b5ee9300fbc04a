// What the tests' client answers for a method and a path, worked out from the contracts.
import type { Contract, Read } from "@/shared/contracts/route";

type Subject =
  | typeof import("@/shared/contracts/accounts")
  | typeof import("@/shared/contracts/allocations")
  | typeof import("@/shared/contracts/applications")
  | typeof import("@/shared/contracts/approvals")
  | typeof import("@/shared/contracts/attendance")
  | typeof import("@/shared/contracts/bank-files")
  | typeof import("@/shared/contracts/busy-hours")
  | typeof import("@/shared/contracts/cases")
  | typeof import("@/shared/contracts/cover")
  | typeof import("@/shared/contracts/credential-review")
  | typeof import("@/shared/contracts/credentials")
  | typeof import("@/shared/contracts/demo")
  | typeof import("@/shared/contracts/directory")
  | typeof import("@/shared/contracts/earnings")
  | typeof import("@/shared/contracts/extras")
  | typeof import("@/shared/contracts/feed")
  | typeof import("@/shared/contracts/history")
  | typeof import("@/shared/contracts/notifications")
  | typeof import("@/shared/contracts/offers")
  | typeof import("@/shared/contracts/organisations")
  | typeof import("@/shared/contracts/payments")
  | typeof import("@/shared/contracts/payouts")
  | typeof import("@/shared/contracts/places")
  | typeof import("@/shared/contracts/professional-profile")
  | typeof import("@/shared/contracts/professional-search")
  | typeof import("@/shared/contracts/ratings")
  | typeof import("@/shared/contracts/rota")
  | typeof import("@/shared/contracts/rota-imports")
  | typeof import("@/shared/contracts/service")
  | typeof import("@/shared/contracts/shifts")
  | typeof import("@/shared/contracts/teams")
  | typeof import("@/shared/contracts/timeline")
  | typeof import("@/shared/contracts/transfers");

type ContractsOf<Module> = Module extends unknown ? Extract<Module[keyof Module], Contract> : never;

type Segments<Path> = Path extends `${infer First}/${infer Rest}` ? [First, ...Segments<Rest>] : [Path];
type WithAnyIds<Parts> = { [At in keyof Parts]: Parts[At] extends `:${string}` ? string : Parts[At] };
type WithoutQuery<Path> = Path extends `${infer Bare}?${string}` ? Bare : Path;

type Serving<Declared, Method, Path> = Declared extends { method: Method; path: infer Pattern }
  ? Segments<WithoutQuery<Path>> extends WithAnyIds<Segments<Pattern>>
    ? Declared
    : never
  : never;

type Output<Served> = Served extends Contract
  ? Served["output"] extends "file"
    ? Buffer
    : Read<Served, "output">
  : never;

/** A path that no contract has, or whose shape the compiler cannot see, answers `unknown`. */
export type AnswerTo<Method, Path, Served = Serving<ContractsOf<Subject>, Method, Path>> = [Served] extends [never]
  ? unknown
  : Output<Served>;
