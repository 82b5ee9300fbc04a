/** The shape of an English catalogue, so that a missing or stray Portuguese text fails the type check. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
