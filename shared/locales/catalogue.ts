interface SubjectTexts {
  /** Read as `<subject>.<key>`. */
  texts: object;
  /** Read as `refusals.<code>`. The keys are the API's refusal codes. */
  refusals: object;
  /** Read as `notices.<notice>.title` and `.body`. The keys name the inbox's messages. */
  notices: object;
  /** Read as `lines.<action>`. The keys name what can stand on an allocation's timeline. */
  lines?: object;
}

type Merged<Union> = (Union extends unknown ? (part: Union) => void : never) extends (all: infer All) => void
  ? All
  : never;

export type Catalogue<Subjects extends Record<string, SubjectTexts>> = {
  [Name in keyof Subjects]: Subjects[Name]["texts"];
} & {
  refusals: Merged<Subjects[keyof Subjects]["refusals"]>;
  notices: Merged<Subjects[keyof Subjects]["notices"]>;
  lines: Merged<Extract<Subjects[keyof Subjects], { lines: object }>["lines"]>;
};

/** Joins one language's subject files into an i18next resource. */
export function catalogue<Subjects extends Record<string, SubjectTexts>>(subjects: Subjects): Catalogue<Subjects> {
  const parts = Object.values(subjects);
  return {
    ...Object.fromEntries(Object.entries(subjects).map(([name, subject]) => [name, subject.texts])),
    refusals: Object.fromEntries(parts.flatMap((part) => Object.entries(part.refusals))),
    notices: Object.fromEntries(parts.flatMap((part) => Object.entries(part.notices))),
    lines: Object.fromEntries(parts.flatMap((part) => Object.entries(part.lines ?? {}))),
  } as Catalogue<Subjects>;
}
