import type english from "@/shared/locales/en/approvals";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    title: "Aprovar e pagar",
    subtitle: "Confira as horas registradas e aprove.",
    show: "Horas a mostrar",
    filter: {
      awaiting: "A aprovar",
      disputed: "Contestadas",
      approved: "Aprovadas",
    },
    flagged: "Com alerta",
    empty: {
      awaiting: {
        title: "Nenhuma hora a aprovar",
        body: "As horas aparecem aqui assim que alguém faz check-out.",
      },
      disputed: {
        title: "Nenhuma contestação aberta",
        body: "As horas que você contestar ficam aqui até a decisão.",
      },
      approved: {
        title: "Nada aprovado ainda",
        body: "As horas aprovadas ficam aqui, com os valores.",
      },
    },
    opensHere: "Horários, valores e linha do tempo abrem aqui",
    openPayments: "Ir para pagamentos",
    openRecord: "Linha do tempo e adicionais",
    approve: "Aprovar",
    approveFor: "Aprovar {{amountCents, money}} para {{name}}",
    approved: "Aprovado: {{amountCents, money}}",
    deadline: "Aprovação automática em {{moment}} (daqui a {{minutes, duration}})",
    all: {
      action: "Aprovar todas sem alerta ({{count}})",
      title: "Aprovar todas sem alerta?",
      text: "Isso cria pagamentos de {{totalCents, money}} no total e não pode ser desfeito. As horas com alerta, bem mais curtas ou esperando sua resposta ficam para você conferir.",
      confirm: "Aprovar {{totalCents, money}}",
    },
    dispute: {
      action: "Contestar",
      reason: "Por que você contesta estas horas?",
      agreed: "Tempo com que você concorda",
      agreedHint: "Por exemplo, 6 ou 6h30. Deixe vazio se não concorda com nenhum.",
      paidAtOnce: "{{minutes, duration}} = {{amountCents, money}}, a pagar já.",
      send: "Enviar contestação",
      sent: "Contestação enviada aos revisores",
      withdraw: "Retirar a contestação",
      withdrawTitle: "Retirar a contestação?",
      withdrawText:
        "O tempo registrado, {{minutes, duration}}, é aprovado por inteiro e o caso se encerra. Isso não pode ser desfeito.",
      withdrawConfirm: "Retirar e aprovar {{amountCents, money}}",
      agreedPart:
        "A instituição concorda com {{minutes, duration}} ({{amountCents, money}}), valor que não espera a decisão.",
      agreedNone: "A instituição não concorda com nenhuma parte do tempo.",
      accept: "Aceitar {{amountCents, money}}",
      acceptTitle: "Encerrar a contestação?",
      acceptText:
        "Você recebe {{amountCents, money}} por este plantão, em vez de {{recordedCents, money}}. Isso não pode ser desfeito.",
      accepted: "Contestação encerrada",
    },
    hoursAndPay: "{{minutes, duration}} · {{amountCents, money}}",
    lateEvidence:
      "Um horário que chegou depois não bate com o tempo aprovado, {{minutes, duration}}. Os pagamentos ainda não enviados esperam a decisão.",
    withReviewer: "Um revisor vai decidir as horas. Os dois lados veem a decisão e o motivo.",
    answer: {
      action: "Responder",
      label: "Sua versão do que aconteceu",
      send: "Enviar resposta",
      sent: "Resposta enviada",
    },
    contest: {
      hours: "Contestar estas horas",
      absence: "Eu trabalhei neste plantão",
      label: "O que aconteceu?",
      hint: "Diga quando chegou e saiu. A instituição e um revisor vão ler.",
      send: "Enviar a um revisor",
      sent: "Enviado aos revisores",
    },
    evidence: {
      worked: "Trabalhado",
      amount: "Valor",
      location: "Local",
      onSite: "Na unidade",
      offSite: "Saída fora",
      unproven: "Sem prova de GPS",
      scheduled: "Previsto: {{schedule}}",
      recorded: "Registrado: {{hours}}",
      leftOnly: "Saída: {{moment}}",
      arrivedOnly: "Check-in: {{moment}}",
    },
    arithmetic: {
      whole: "Plantão completo de {{scheduled, duration}}: {{amountCents, money}}",
      part: "{{scheduled, duration}} valem {{payCents, money}}; por {{minutes, duration}}, são {{amountCents, money}}",
      outside:
        "{{minutes, duration}} fora do horário previsto. O que passa da duração do plantão só é pago como hora extra.",
      decided: "Registrado: {{minutes, duration}}. O valor segue o tempo que ficou acertado.",
    },
    flag: {
      offline: {
        title: "Enviado depois",
        body: "O celular estava sem sinal, então o horário vem da contagem do aparelho.",
      },
      clock_suspect: {
        title: "Relógio duvidoso",
        body: "O horário é anterior ao último contato do celular com o servidor.",
      },
      off_site: { title: "Fora da unidade", body: "O check-out veio após o fim, longe da unidade." },
      no_position: {
        title: "Localização não confirmada",
        body: "No check-out o celular não soube dizer onde estava, o que é comum em lugar fechado.",
      },
      shortened: { title: "Mais curto que o previsto", body: "Faltam mais de {{minutes, duration}} do plantão." },
      auto_closed: {
        title: "Sem check-out",
        body: "Não houve check-out, então as horas foram fechadas no fim previsto.",
      },
      manager_confirmed: {
        title: "Confirmado pela gestão",
        body: "A gestão confirmou um horário no lugar do GPS.",
      },
    },
    timeline: {
      title: "Linha do tempo",
      offline: "Ela carrega quando você tiver sinal.",
      automatic: "Automático",
      arrived: "Chegou ao servidor em {{moment}}",
      distance: "A {{distanceM, distance}} da unidade",
      accuracy: "precisão de {{accuracyM, distance}}",
    },
  },
  refusals: {
    not_awaiting_approval: "Estas horas não estão aguardando aprovação.",
    hours_changed: "As horas mudaram enquanto você olhava. Confira e aprove de novo.",
    more_than_recorded: "Foram registrados {{minutes, duration}}. Concorde com esse tempo ou menos.",
    no_open_dispute: "Estas horas não estão em contestação, ou já foram decididas.",
    not_contestable: "Só é possível contestar uma falta, ou horas ainda não aprovadas nem enviadas a um revisor.",
    contest_too_late: "O prazo de {{days}} dias para contestar já passou.",
    bad_duration: "Digite uma duração, como 6, 6h30 ou 45 min.",
  },
  notices: {
    hours_approved: {
      title: "Horas aprovadas",
      body: "{{amountCents, money}} por {{site}}, {{startsAt, moment}}.",
    },
    hours_approved_automatically: {
      title: "Horas aprovadas automaticamente",
      body: "{{amountCents, money}} por {{site}}, {{startsAt, moment}}, após 72 horas sem resposta.",
    },
    approval_near: {
      title: "Horas serão aprovadas automaticamente",
      body: "{{amountCents, money}} por {{site}}, {{startsAt, moment}}: aprovação em {{autoApproveAt, moment}}.",
    },
    flagged_approval_near: {
      title: "Horas com alerta serão aprovadas automaticamente",
      body: "Confira {{site}}, {{startsAt, moment}} antes de {{autoApproveAt, moment}}, quando {{amountCents, money}} serão aprovados.",
    },
    hours_disputed: {
      title: "Suas horas foram contestadas",
      body: "{{site}}, {{startsAt, moment}}. A instituição concorda com {{amountCents, money}}. Aceite ou responda.",
    },
    dispute_accepted: {
      title: "Contestação encerrada",
      body: "O profissional aceitou {{amountCents, money}} por {{site}}, {{startsAt, moment}}.",
    },
    case_answered: {
      title: "Nova resposta em uma contestação",
      body: "{{site}}, {{startsAt, moment}}.",
    },
    hours_contested: {
      title: "Um profissional contestou um registro",
      body: "{{site}}, {{startsAt, moment}}. Você pode responder antes da decisão do revisor.",
    },
  },
  lines: {
    applied: "Candidatura enviada",
    hours_approved: "Aprovação de {{minutes, duration}}: {{amountCents, money}}",
    hours_approved_automatically:
      "Aprovação de {{minutes, duration}} após 72 horas sem resposta: {{amountCents, money}}",
    hours_disputed: "Horas contestadas, com acordo sobre {{minutes, duration}}: {{amountCents, money}}",
    dispute_accepted: "Aceite de {{minutes, duration}}: {{amountCents, money}}",
    case_answered: "Resposta enviada",
  },
} satisfies Translation<typeof english>;
