import type english from "@/shared/locales/en/teams";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    title: "Equipe",
    subtitle: "As pessoas a quem você oferece plantões primeiro.",
    tab: {
      member: "Na equipe",
      none: "Para incluir",
      blocked: "Bloqueios",
    },
    searchHint: "Nome",
    uncovered: "Ainda sem registro válido",
    more: "Remover ou bloquear {{name}}",
    standing: {
      member: "Está na sua equipe: recebe os plantões oferecidos a ela, e você vê o telefone.",
      none: "Não está na sua equipe. Quem está recebe os plantões oferecidos a ela, e você vê o telefone.",
      blocked: "Com bloqueio: não vê seus plantões nem pode se candidatar.",
    },
    act: {
      add: "Incluir na equipe",
      remove: "Remover da equipe",
      block: "Bloquear",
      unblock: "Desbloquear",
    },
    done: {
      add: "{{name}} entrou na equipe.",
      remove: "{{name}} saiu da equipe.",
      block: "Você bloqueou {{name}}.",
      unblock: "Você desbloqueou {{name}}.",
    },
    blockEffect:
      "A pessoa deixa de ver seus plantões, e as candidaturas pendentes são recusadas. Ela não é avisada do bloqueio. Plantões confirmados e valores devidos continuam valendo.",
    empty: {
      member: {
        title: "Ninguém na equipe ainda",
        text: "Envie o link no seu grupo de WhatsApp ou inclua quem já se candidatou.",
      },
      none: {
        title: "Ninguém para incluir",
        text: "Quem se candidatou há pouco ou fez plantões com você aparece aqui.",
      },
      blocked: {
        title: "Nenhum bloqueio",
        text: "Quem você bloquear deixa de ver seus plantões.",
      },
      search: {
        title: "Ninguém com esse nome",
        text: "Confira a grafia ou procure em outra aba.",
      },
    },
    link: {
      title: "Convidar por link",
      effect:
        "Quem tiver o link pode entrar e, depois, pegar os plantões oferecidos à equipe. Envie só para quem você conhece.",
      create: "Criar link",
      message: "Entre na equipe de {{organisation}} no Plantonista para receber nossos plantões primeiro:\n{{link}}",
      limits_one: "Mais {{count}} pessoa pode entrar, até {{day}}",
      limits_other: "Mais {{count}} pessoas podem entrar, até {{day}}",
      revoke: "Desativar este link",
      spent: "Seu último link esgotou ou venceu.",
    },
    mine: {
      title: "Minhas equipes",
      effect:
        "A coordenação de uma equipe pode oferecer plantões a você e vê seu nome completo, registro e telefone. Nada é confirmado sem o seu sim, e você pode sair quando quiser.",
      leave: "Sair da equipe",
      leaveEffect:
        "As ofertas em aberto deixam de valer. Plantões confirmados e valores a receber continuam, e você ainda pode se candidatar.",
      emptyTitle: "Você não está em nenhuma equipe",
      emptyText:
        "Peça o link da equipe à coordenação. Uma instituição à qual você já se candidatou também pode incluir você.",
    },
    join: {
      title: "Convite para equipe",
      action: "Entrar na equipe",
      joined: "Você está nesta equipe",
      next: "Se você tem outro emprego, marque os horários dele para receber só os plantões que pode pegar.",
      seeShifts: "Ver plantões",
    },
  },
  refusals: {
    team_left:
      "Esta pessoa saiu da sua equipe. Ela pode voltar pelo link, ou você pode incluí-la quando se candidatar de novo.",
    team_link_used_up: "Este link já atingiu o limite de pessoas. Peça um novo.",
    team_link_expired: "Este link venceu. Peça um novo.",
    team_link_revoked: "Este link foi desativado e não funciona mais.",
  },
  notices: {
    team_joined: {
      title: "Alguém entrou na sua equipe",
      body: "{{person}} entrou pelo link.",
    },
    team_added: {
      title: "Você entrou em uma equipe",
      body: "{{organisation}} incluiu você na equipe: pode oferecer plantões e ver seu telefone. Saia quando quiser.",
    },
  },
} satisfies Translation<typeof english>;
