import type english from "@/shared/locales/en/hours";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    awardKind: {
      hours: "Horas",
      correction: "Correção",
      overtime: "Hora extra",
      cancellation: "Taxa de cancelamento",
      bonus: "Bônus",
      forgiven: "Valor a mais, sem devolução",
    },
  },
  refusals: {
    open_question: "Há um pedido de horário esperando sua resposta. Responda antes de aprovar.",
    in_dispute: "Estas horas agora estão em contestação. Leia o motivo e, se estiverem certas, retire a contestação.",
    no_overtime: "Hora extra pode ser pedida a partir de {{minutes, duration}} além da duração do plantão.",
    overtime_too_late: "O prazo de {{days}} dias para pedir hora extra já passou.",
    only_overtime_asked: "O profissional só pode pedir hora extra.",
    overtime_needs_hours: "Hora extra só pode ser concedida depois que o plantão for cumprido.",
    not_cancelled: "A taxa de cancelamento é para quem foi tirado da escala ou teve o plantão cancelado.",
    overtime_already_asked: "A hora extra deste plantão já foi pedida. Aguarde a resposta.",
    extra_already_given: "Este plantão já tem um adicional deste tipo. Um valor a mais pode ser dado como bônus.",
    extras_too_large: "Os adicionais de um plantão somam no máximo {{amountCents, money}}.",
    extra_answered: "Este pedido de hora extra já foi respondido.",
    nothing_overpaid: "Não consta valor pago a mais neste plantão.",
  },
  notices: {
    late_time: {
      title: "Chegou um horário após a aprovação",
      body: "Ele está na linha do tempo de {{site}}, {{startsAt, moment}}, e não abre um novo caso.",
    },
    late_evidence: {
      title: "Um horário que chegou depois muda as horas",
      body: "Um revisor vai decidir {{site}}, {{startsAt, moment}}. Pagamentos ainda não enviados aguardam a decisão.",
    },
    time_asked_after_decision: {
      title: "Chegou um horário após a decisão",
      body: "Um revisor já decidiu {{site}}, {{startsAt, moment}}, e o pedido de {{at, moment}} não muda nada.",
    },
    hours_overpaid: {
      title: "Um revisor corrigiu as horas",
      body: "{{minutes, duration}}, {{amountCents, money}}, por {{site}}, {{startsAt, moment}}. Pago a mais: {{overpaidCents, money}}.",
    },
    overpayment_returned: {
      title: "Devolução registrada",
      body: "A instituição registrou que você devolveu {{amountCents, money}} de {{site}}, {{startsAt, moment}}.",
    },
    overpayment_forgiven: {
      title: "Não precisa devolver",
      body: "Você fica com {{amountCents, money}} pagos a mais por {{site}}, {{startsAt, moment}}.",
    },
    overtime_asked: {
      title: "Responda a um pedido de hora extra",
      body: "{{amountCents, money}} por {{site}}, {{startsAt, moment}}.",
    },
    overtime_declined: {
      title: "Hora extra recusada",
      body: "{{amountCents, money}} por {{site}}, {{startsAt, moment}}. Abra o plantão para ver o motivo.",
    },
    overtime_unanswered: {
      title: "Pedido de hora extra enviado aos revisores",
      body: "O pedido de {{amountCents, money}} em {{site}}, {{startsAt, moment}}, ficou sem resposta.",
    },
    extra_awarded: {
      title: "Adicional concedido",
      body: "$t(hours.awardKind.{{kind}}): {{amountCents, money}} por {{site}}, {{startsAt, moment}}.",
    },
  },
  lines: {
    pay_raised: "Aumentou o valor para {{amountCents, money}}",
    check_in_further: "Chegou mais um check-in. Vale o mais cedo",
    check_out_further: "Chegou mais um check-out. Vale o mais cedo",
    check_in_late: "Chegou um check-in depois que as horas foram aprovadas",
    check_out_late: "Chegou um check-out depois que as horas foram aprovadas",
    check_in_withdrawn: "Retirou o pedido de chegada em {{at, moment}}",
    check_out_withdrawn: "Retirou o pedido de saída em {{at, moment}}",
    time_asked_after_decision: "Pediu o horário de {{at, moment}} após a decisão do revisor, que continua valendo",
    asked_times_accepted: "Sem resposta, valeram os horários informados, que não aumentam as horas",
    overtime_asked: "Pediu hora extra: {{amountCents, money}}",
    overtime_declined: "Recusou a hora extra de {{amountCents, money}}",
    extra_awarded: "Adicional concedido. $t(hours.awardKind.{{kind}}): {{amountCents, money}}",
    overpayment_returned: "Registrou a devolução de {{amountCents, money}}",
    overpayment_forgiven: "Dispensou a devolução de {{amountCents, money}} pagos a mais",
  },
} satisfies Translation<typeof english>;
