import type english from "@/shared/locales/en/notifications";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    inbox: "Avisos",
    unread: "Não lido",
    markAllRead: "Marcar todos como lidos",
    open: "Abrir",
    someone: "Uma pessoa",
    sections: {
      waiting: "Aguardam sua resposta",
      today: "Hoje",
      week: "Últimos 7 dias",
      earlier: "Mais antigos",
    },
    unfold: "Ver os {{total}} avisos",
    fold: "Recolher os {{total}} avisos",
    mail: {
      label: "Também por e-mail",
      hint: {
        professional: "Plantões urgentes, ofertas, confirmações e cancelamentos que você não leu vão para {{email}}.",
        org_manager: "Quando alguém avisar que não pode ir e você não tiver lido, o aviso vai para {{email}}.",
      },
      openApp: "Abra o Plantonista para responder.",
      howToStop: "Você pediu estes e-mails no Plantonista. Para parar de receber, abra Perfil e depois Notificações.",
    },
    emptyTitle: "Nenhum aviso ainda",
    emptyText: "As novidades dos seus plantões e pagamentos ficam aqui, mesmo que você perca a notificação.",
    unknownNotice: "Abra para ver o que mudou.",
    kinds: {
      urgent_shift: "Plantões urgentes",
      application_update: "Candidaturas e convites",
      check_reminder: "Lembretes de check-in e check-out",
      payout: "Pagamentos",
      credential: "Registros",
      attendance: "Presença e horas",
      case: "Contestações e casos",
    },
    choices: {
      title: "Notificações",
      subtitle: "As mensagens que você desligar continuam chegando em Avisos.",
    },
    permission: {
      askTitle: "Ative as notificações",
      askProfessional: "Saiba de plantões urgentes perto de você e receba lembretes de check-in e check-out.",
      askOthers: "Saiba o que precisa de você enquanto estiver em outra janela.",
      allow: "Ativar",
      deniedTitle: "As notificações estão bloqueadas",
      deniedPhone: "Permita nos ajustes do aparelho. As mensagens continuam chegando em Avisos.",
      deniedBrowser:
        "Permita nas configurações do site, ao lado do endereço. As mensagens continuam chegando em Avisos.",
      unsupported: "Este navegador não mostra notificações do Plantonista. As mensagens continuam chegando em Avisos.",
      openSettings: "Abrir ajustes",
    },
    reminders: {
      checkInTitle: "Já dá para fazer o check-in",
      checkInBody: "{{site}}, {{startsAt, moment}}. Faça o check-in ao chegar.",
      checkOutTitle: "Hora do check-out",
      checkOutBody: "Seu plantão em {{site}} terminou. Faça o check-out antes de sair.",
    },
  },
  refusals: { mail_not_offered: "Este servidor não envia e-mails." },
  notices: {},
} satisfies Translation<typeof english>;
