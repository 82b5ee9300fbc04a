import type english from "@/shared/locales/en/settings";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    save: "Salvar",
    saved: "Alterações salvas",
    role: { professional: "Profissional", org_manager: "Gestor", reviewer: "Revisor" },
    standing: {
      verified: "Verificado",
      pending: "Em análise",
      rejected: "Registro recusado",
      expired: "Registro vencido",
      suspended: "Suspenso",
    },
    sections: { work: "Trabalho", organisation: "Instituição", account: "Conta", privacy: "Ajuda e privacidade" },
    links: {
      credentials: "Registros",
      pixKey: "Chave Pix",
      history: "Histórico",
      sites: "Unidades",
      managers: "Gestores",
      help: "Ajuda",
      privacy: "Privacidade",
      download: "Baixar meus dados",
    },
    details: {
      title: "Dados pessoais",
      emailHint: "Você entra com este e-mail. Ele não pode ser alterado.",
      reviewText: "Seus registros voltam para os revisores, e você só pode se candidatar depois da nova aprovação.",
      saveAndReview: "Salvar e enviar para análise",
    },
    work: {
      title: "Preferências de trabalho",
      subtitle: "Elas definem os plantões e os alertas urgentes que você recebe.",
      findable: "Deixar que instituições me encontrem",
      findableHint:
        "Elas veem seu primeiro nome e inicial, categoria e nota, e podem convidar você. Nunca veem onde você mora.",
    },
    organisation: { title: "Nome da instituição" },
    appearance: {
      title: "Idioma e tema",
      subtitle: "Valem para este aparelho.",
      language: "Idioma",
      theme: "Tema",
      choices: {
        system: "Igual ao do aparelho",
        "pt-BR": "Português (Brasil)",
        en: "English",
        light: "Claro",
        dark: "Escuro",
      },
    },
    discard: { title: "Sair sem salvar?", confirm: "Descartar alterações", cancel: "Continuar editando" },
    signOut: { title: "Sair agora?", anyway: "Sair mesmo assim", stay: "Continuar na conta" },
  },
  refusals: {},
  notices: {},
} satisfies Translation<typeof english>;
