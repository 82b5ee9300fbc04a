// Everyone here is invented. Their addresses and Pix keys are at example.com, so that no code can pay a stranger.
import type { CouncilType, Point, Specialty, Uf } from "@/shared/rules/vocabulary";

export interface Person {
  name: string;
  email: string;
}

export interface Professional extends Person {
  specialties: Specialty[];
  home: Point;
  registration: { councilType: CouncilType; councilNumber?: string; councilUf?: Uf };
  /** Waits in the reviewers' queue with this kind of file. Everyone else is verified. */
  waitsWith?: "photo" | "pdf";
}

export function person(name: string): Person {
  const plain = name.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
  return { name, email: `${plain.replaceAll(" ", ".")}@example.com` };
}

const pinheiros = { lat: -23.5672, lng: -46.6928 };
const vilaMariana = { lat: -23.5891, lng: -46.6347 };
const santana = { lat: -23.5025, lng: -46.6249 };
const manaus = { lat: -3.0925, lng: -60.0091 };
const rioBranco = { lat: -9.9589, lng: -67.8243 };

function registered(
  name: string,
  specialties: Specialty[],
  home: Point,
  [councilType, councilUf, councilNumber]: [CouncilType, Uf?, string?],
  waitsWith?: Professional["waitsWith"],
): Professional {
  return { ...person(name), specialties, home, registration: { councilType, councilUf, councilNumber }, waitsWith };
}

export const professionals = {
  ana: registered("Ana Souza", ["nursing", "nursing_technician"], pinheiros, ["COREN", "SP", "9000101-ENF"]),
  bruno: registered("Bruno Carvalho", ["nursing"], vilaMariana, ["COREN", "SP", "9000102-ENF"]),
  camila: registered("Camila Duarte", ["nursing_technician"], santana, ["COREN", "SP", "9000103-TE"]),
  diego: registered("Diego Nakamura", ["doctor"], pinheiros, ["CRM", "SP", "900104"]),
  elisa: registered("Elisa Prado", ["physiotherapy"], vilaMariana, ["OTHER", "SP", "900105-F"]),
  fatima: registered("Fátima Ribeiro", ["elderly_caregiver", "other"], santana, ["NONE"]),
  gustavo: registered("Gustavo Teles", ["nursing_technician"], vilaMariana, ["COREN", "SP", "9000107-TE"]),
  helena: registered("Helena Barros", ["nursing"], santana, ["COREN", "RJ", "9000108-ENF"]),
  igor: registered("Igor Menezes", ["nursing"], pinheiros, ["COREN", "SP", "9000109-ENF"]),
  joana: registered("Joana Figueiredo", ["nursing_technician"], santana, ["COREN", "SP", "9000110-TE"]),
  kaue: registered("Kauê Batista", ["nursing"], manaus, ["COREN", "AM", "9000111-ENF"]),
  luana: registered("Luana Freire", ["doctor"], rioBranco, ["CRM", "AC", "900112"]),
  marina: registered("Marina Tavares", ["nursing"], vilaMariana, ["COREN", "SP", "9000113-ENF"], "photo"),
  nelson: registered("Nelson Aguiar", ["doctor"], pinheiros, ["CRM", "SP", "900114"], "pdf"),
  // A technician who also ticked nursing, which warns the reviewer.
  olivia: registered(
    "Olívia Rangel",
    ["nursing", "nursing_technician"],
    santana,
    ["COREN", "SP", "9000115-TE"],
    "photo",
  ),
} satisfies Record<string, Professional>;
export type ProfessionalKey = keyof typeof professionals;

export const reviewer = person("Rita Campos");

const fieldsOfWork: Record<Specialty, string[]> = {
  nursing: [
    "UTI adulto e pronto-socorro. ACLS em dia",
    "clínica médica e centro cirúrgico",
    "pediatria e UTI neonatal",
  ],
  nursing_technician: ["enfermaria e pronto atendimento", "UTI e atendimento domiciliar"],
  physiotherapy: ["fisioterapia respiratória em UTI"],
  doctor: ["pronto atendimento adulto e enfermaria"],
  elderly_caregiver: ["cuidado domiciliar de idosos, inclusive acamados"],
  other: ["apoio hospitalar"],
};

/** Varied by name, so that applicants do not all read alike. */
export function experienceOf({ name, specialties: [specialty = "other"] }: Professional): string {
  const fields = fieldsOfWork[specialty];
  return `${2 + (name.length % 9)} anos em ${fields[name.length % fields.length]}.`;
}
