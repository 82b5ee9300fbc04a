import type english from "@/shared/locales/en/extras";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    kind: "Tipo",
    amount: "Valor (R$)",
    atHourlyRate: "{{minutes, duration}} além do plantão, pelo valor da hora, dá {{amountCents, money}}.",
    noneRecorded: "Os horários registrados não mostram mais hora extra.",
    asked: "Hora extra pedida: {{amountCents, money}}",
    accept: "Conceder {{amountCents, money}}",
    anotherAmount: "Conceder outro valor",
    declineReason: "Por que você recusa esta hora extra?",
    included: "Adicionais incluídos",
    payDate: "Data do pagamento: {{date}}",
    dueOnApproval: "O pagamento vence na aprovação",
    ask: {
      offer:
        "Você trabalhou {{minutes, duration}} além do plantão. Esse tempo só é pago se você pedir e o gestor aceitar.",
      declined: "Sua hora extra foi recusada. O motivo está na linha do tempo, e você pode pedir de novo.",
      action: "Pedir {{amountCents, money}} de hora extra",
      later: "Peça quando tiver sinal e o check-out for enviado. Você tem {{days}} dias.",
      title: "Pedir hora extra",
      explanation: "O pagamento do plantão não espera por este pedido. Sem resposta em 72 horas, um revisor decide.",
      reason: "Por que você ficou além do horário?",
      send: "Enviar ao gestor",
      sent: "Pedido enviado ao gestor",
    },
    award: {
      title: "Conceder adicional",
      explanation: "Ele é pago além das horas e não pode ser desfeito.",
      reason: "Motivo, que o profissional vai ler",
      send: "Conceder",
      sent: "Concedido: {{amountCents, money}}",
    },
    lines: {
      title: "Valores aprovados",
      total: "Total",
      returned: "O valor de {{amountCents, money}}, pago a mais, foi devolvido.",
    },
    overpaid: {
      title: "Pago a mais: {{amountCents, money}}",
      text: "Esse valor saiu antes de um revisor corrigir as horas. O Plantonista não desconta nada, deste plantão nem de outro: os dois lados combinam, e um gestor registra como ficou.",
      returned: {
        action: "Registrar devolução",
        title: "O valor de {{amountCents, money}} foi devolvido?",
        text: "Confira se ele entrou na conta da instituição. Isso não pode ser desfeito.",
        done: "Devolução registrada",
      },
      forgiven: {
        action: "Dispensar devolução",
        title: "Dispensar a devolução de {{amountCents, money}}?",
        text: "O profissional fica com o valor, como parte do pagamento deste plantão. Isso não pode ser desfeito.",
        done: "Devolução dispensada",
      },
    },
  },
  refusals: {},
  notices: {},
} satisfies Translation<typeof english>;
