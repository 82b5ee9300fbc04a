import type { CouncilType } from "@/shared/rules/vocabulary";

/** The public pages on which a reviewer looks a number up. The other councils have a page for each region. */
export const councilLookUps: Partial<Record<CouncilType, string>> = {
  COREN: "https://sigen.cofen.gov.br/profissional/consultar",
  CRM: "https://portal.cfm.org.br/busca-medicos",
};
