import { readCouncilNumber } from "@/shared/rules/council-number";
import type { Refusal } from "@/shared/rules/refusal";
import { councilCategories, stampParts } from "@/shared/rules/stamp";
import type { Category, CouncilType, Uf } from "@/shared/rules/vocabulary";

export interface TypedRegistration {
  councilType: CouncilType;
  councilNumber?: string;
  councilUf?: Uf;
  category?: Category;
}

export interface NamedRegistration {
  councilType: CouncilType;
  councilName: string | null;
  councilNumber: string | null;
  councilUf: Uf | null;
  category: Category | null;
}

export interface StoredRegistration extends NamedRegistration {
  numberAsTyped: string | null;
  secondary: boolean;
  provisional: boolean;
}

type RegistrationReading =
  | { value: StoredRegistration; refusal?: undefined; field?: undefined }
  | { value?: undefined; refusal: Refusal; field: keyof TypedRegistration };

const identityOnly: StoredRegistration = {
  councilType: "NONE",
  councilName: null,
  councilNumber: null,
  councilUf: null,
  category: null,
  numberAsTyped: null,
  secondary: false,
  provisional: false,
};

function categoryRefusal(councilType: CouncilType, stamped?: Category, chosen?: Category): Refusal | undefined {
  if (chosen && !councilCategories[councilType].includes(chosen)) return { code: "category_other_council" };
  if (stamped && chosen && stamped !== chosen) return { code: "category_differs", details: { stamped, chosen } };
  return councilType === "COREN" && !stamped && !chosen ? { code: "category_needed" } : undefined;
}

/** The council fields of a form, read together. The state and category may come from the stamp alone. */
export function readRegistration(typed: TypedRegistration): RegistrationReading {
  const { councilType, councilNumber } = typed;
  if (councilType === "NONE") return { value: identityOnly };
  if (!councilNumber) return { refusal: { code: "required" }, field: "councilNumber" };

  const stamp = stampParts(councilNumber, councilType);
  const councilUf = typed.councilUf ?? stamp.states[0];
  const { value, refusal } = readCouncilNumber(councilNumber, { councilType, councilUf });
  if (refusal) return { refusal, field: "councilNumber" };
  if (!councilUf) return { refusal: { code: "not_an_option" }, field: "councilUf" };
  const wrongCategory = categoryRefusal(councilType, value.category, typed.category);
  if (wrongCategory) return { refusal: wrongCategory, field: "category" };

  const category = value.category ?? typed.category ?? null;
  const otherName = stamp.council?.name ?? (category ? "CREFITO" : null);
  return {
    value: {
      councilType,
      councilName: councilType === "OTHER" ? otherName : councilType,
      councilNumber: value.number,
      councilUf,
      category,
      numberAsTyped: councilNumber,
      secondary: value.secondary,
      provisional: value.provisional,
    },
  };
}

/** `COREN-SP 123456-ENF`. Numbers repeat across states and categories, so only the whole of it names one person. */
export function formatRegistration(registration: NamedRegistration): string | null {
  const { councilName, councilUf, councilNumber, category } = registration;
  if (!councilNumber) return null;
  const council = [councilName, councilUf].filter(Boolean).join(councilName === "CRM" ? "/" : "-");
  return `${council} ${councilNumber}${category ? `-${category}` : ""}`;
}
