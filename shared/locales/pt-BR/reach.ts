import type english from "@/shared/locales/en/reach";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    title: "Com o app fechado",
    subtitle: "Com o app aberto, os alertas chegam na hora. O que você perder fica em Avisos.",
    kinds: "O que gera alerta",
    available: {
      title: "Disponível agora",
      off: "Ative para saber de plantões urgentes na hora, com o app fechado.",
      on: "Ativo até {{time}}. Os alertas chegam na hora, com o app fechado.",
      howLong: "Por quanto tempo?",
      explanation:
        "O Plantonista fica conectado e mostra uma notificação enquanto isso. Gasta um pouco mais de bateria e não lê sua localização.",
      forHours: "{{hours}} horas",
      until: "Disponível até {{time}}",
      running: "Este celular toca quando surgir um plantão urgente.",
      stop: "Desativar",
      failed: "O Android não deixou ativar. Tente de novo com o app aberto.",
    },
    check: {
      android: {
        title: "Este celular busca novidades de vez em quando",
        text: "A cada 15 minutos, na melhor hipótese, e com horas de intervalo se ele ficar parado. Cada busca também envia os horários salvos sem sinal.",
      },
      ios: {
        title: "Este iPhone busca novidades de vez em quando",
        text: "Ele escolhe a hora, muitas vezes só de madrugada, e nunca busca se você encerrar o app ou desligar a Atualização em 2º Plano. Não conte com isso para um plantão urgente. Cada busca também envia os horários salvos sem sinal.",
      },
      blocked: {
        title: "Este celular não busca novidades",
        text: "Ele não deixa o Plantonista funcionar em segundo plano. Permita nos ajustes do aparelho.",
      },
      unsupported: {
        title: "Com a página fechada, não chegam alertas",
        text: "Deixe o Plantonista aberto em uma aba ou use o app no celular.",
      },
    },
    batterySaving: {
      text: "A economia de bateria pode cortar a conexão. Nos ajustes de bateria, deixe o Plantonista sem restrições.",
      action: "Abrir ajustes de bateria",
    },
    inexactAlarms: {
      title: "Os lembretes podem atrasar até uma hora",
      text: "Permita que o Plantonista defina alarmes, e os lembretes de check-in chegam na hora certa.",
      action: "Permitir alarmes",
    },
  },
  refusals: {},
  notices: {},
} satisfies Translation<typeof english>;
