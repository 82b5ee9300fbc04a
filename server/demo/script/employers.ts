// The organisations are invented. Their sites stand at real coordinates, so that distances and time zones are true.
import { person, type Person } from "@/server/demo/script/people";
import type { SiteKind } from "@/shared/rules/sites";
import type { PayoutRail, Point } from "@/shared/rules/vocabulary";

export interface Employer {
  legalName: string;
  manager: Person;
  rail: PayoutRail;
  sites: Record<string, { name: string; kind?: SiteKind; address: string; neighbourhood: string; point: Point }>;
}

export const employers = {
  aurora: {
    legalName: "Hospital Aurora Ltda",
    manager: person("Marcos Lima"),
    rail: "automatic",
    sites: {
      hospital: {
        name: "Hospital Aurora",
        address: "Av. das Paineiras, 1200, Cerqueira César, São Paulo, SP",
        neighbourhood: "Cerqueira César",
        point: { lat: -23.5572, lng: -46.6692 },
      },
      emergency: {
        name: "Pronto Atendimento Aurora",
        address: "Rua dos Sabiás, 85, Moema, São Paulo, SP",
        neighbourhood: "Moema",
        point: { lat: -23.6012, lng: -46.6631 },
      },
      outpatients: {
        name: "Ambulatório Aurora",
        address: "Rua das Quaresmeiras, 310, Pinheiros, São Paulo, SP",
        neighbourhood: "Pinheiros",
        point: { lat: -23.5611, lng: -46.6822 },
      },
    },
  },
  ipe: {
    legalName: "Clínica Ipê Amarelo Ltda",
    manager: person("Paula Andrade"),
    rail: "pix_code",
    sites: {
      clinic: {
        name: "Clínica Ipê Amarelo",
        address: "Rua do Bosque Alto, 47, Vila Mariana, São Paulo, SP",
        neighbourhood: "Vila Mariana",
        point: { lat: -23.5842, lng: -46.6388 },
      },
      careHome: {
        name: "Casa de Dona Alzira",
        kind: "home",
        address: "Alameda dos Manacás, 520, Perdizes, São Paulo, SP",
        neighbourhood: "Perdizes",
        point: { lat: -23.5366, lng: -46.6781 },
      },
    },
  },
  jacaranda: {
    legalName: "Hospital e Maternidade Jacarandá S.A.",
    manager: person("Renato Queiroz"),
    rail: "bank_file",
    sites: {
      maternity: {
        name: "Maternidade Jacarandá",
        address: "Av. do Mirante, 2300, Santana, São Paulo, SP",
        neighbourhood: "Santana",
        point: { lat: -23.5068, lng: -46.6281 },
      },
    },
  },
  samauma: {
    legalName: "Hospital Samaúma do Norte Ltda",
    manager: person("Sônia Pacheco"),
    rail: "automatic",
    sites: {
      manaus: {
        name: "Hospital Samaúma Manaus",
        address: "Av. dos Igarapés, 900, Adrianópolis, Manaus, AM",
        neighbourhood: "Adrianópolis",
        point: { lat: -3.1032, lng: -60.0114 },
      },
      rioBranco: {
        name: "Policlínica Samaúma Rio Branco",
        address: "Rua das Seringueiras, 140, Bosque, Rio Branco, AC",
        neighbourhood: "Bosque",
        point: { lat: -9.9651, lng: -67.8112 },
      },
    },
  },
} satisfies Record<string, Employer>;

export type EmployerKey = keyof typeof employers;
export type SiteKey = { [Key in EmployerKey]: keyof (typeof employers)[Key]["sites"] }[EmployerKey];
