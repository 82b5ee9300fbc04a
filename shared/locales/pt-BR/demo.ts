import type english from "@/shared/locales/en/demo";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    strip: "Demonstração: sem dinheiro real",
    switchRole: "Trocar perfil",
    ownAccount: "Ou use uma conta sua.",
    firstMinute: "Demonstração: fique 30 segundos, para haver um minuto a pagar.",
    moreAccounts: "Mais contas de exemplo",
    accounts: {
      nurse: { label: "Testar como profissional", description: "Ana, enfermeira com check-in liberado" },
      manager: { label: "Testar como instituição", description: "Marcos, gestor do Hospital Aurora" },
      reviewer: { label: "Testar como revisora", description: "Rita, que analisa registros e contestações" },
      pixCodeManager: { label: "Pagar por código Pix", description: "Paula, gestora da Clínica Ipê Amarelo" },
      bankFileManager: { label: "Pagar por arquivo bancário", description: "Renato, gestor da Maternidade Jacarandá" },
      refusedKey: { label: "Corrigir uma chave Pix recusada", description: "Camila, técnica de enfermagem" },
    },
    tour: {
      title: "Um plantão inteiro em três minutos",
      apply: "Como profissional, candidate-se ao plantão curto do Ambulatório Aurora.",
      confirm: "Como instituição, abra-o e confirme a Ana.",
      work: "Como profissional, faça o check-in, deixe o relógio contar um minuto e faça o check-out.",
      approve: "Como instituição, aprove. A Ana recebe o Pix.",
    },
    smallPrint: "Todas as pessoas e instituições aqui são fictícias. A senha das contas de exemplo é “{{password}}”.",
  },
  refusals: {},
  notices: {},
} satisfies Translation<typeof english>;
