import type english from "@/shared/locales/en/attendance";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {},
  refusals: {
    times_unpaired: "Envie capturedAt e sentAt juntos, ou nenhum dos dois.",
    event_too_old: "Já se passaram mais de {{days}} dias e não dá mais para registrar. Fale com a instituição.",
    not_checked_in:
      "Este plantão não tem check-in. Faça o check-in antes ou peça ao gestor para confirmar sua chegada.",
    attendance_cancelled: "Esta escala foi cancelada e não aceita mais horários. Fale com a instituição.",
    time_in_future: "Este horário ainda não chegou. Informe a hora em que realmente aconteceu.",
    arrival_outside_shift: "A chegada precisa ficar entre a abertura do check-in e o fim do plantão.",
    leaving_before_arrival: "A saída precisa ser depois da chegada.",
    time_already_recorded: "Este horário já está registrado. Veja a linha do tempo da escala.",
    time_already_asked: "Este horário já foi pedido ao gestor. Aguarde a resposta.",
    time_request_closed: "Este pedido já foi resolvido.",
    arrival_first: "Responda primeiro ao pedido de chegada deste plantão.",
  },
  notices: {
    flagged_offline: {
      title: "Horário registrado sem conexão",
      body: "Um horário de {{site}}, {{startsAt, moment}}, foi registrado sem conexão. Confira antes de aprovar.",
    },
    flagged_clock_suspect: {
      title: "Horário a conferir",
      body: "O relógio do celular pode ter sido alterado em {{site}}, {{startsAt, moment}}. Confira os horários antes de aprovar.",
    },
    flagged_off_site: {
      title: "Check-out fora da unidade",
      body: "O check-out de {{site}}, {{startsAt, moment}}, não foi localizado na unidade. Confira antes de aprovar.",
    },
    flagged_auto_closed: {
      title: "Check-out esquecido",
      body: "O plantão em {{site}}, {{startsAt, moment}}, foi encerrado no horário previsto. Confira as horas antes de aprovar.",
    },
    no_show: {
      title: "Sem check-in",
      body: "Falta um check-in em {{site}}, {{startsAt, moment}}. O celular pode estar sem sinal: confira antes de liberar a vaga.",
    },
    you_no_show: {
      title: "Não recebemos seu check-in",
      body: "Consta uma falta em {{site}}, {{startsAt, moment}}. Um check-in desfaz a falta, mesmo que esteja salvo no celular.",
    },
    no_show_undone: {
      title: "Falta removida",
      body: "A chegada em {{site}}, {{startsAt, moment}}, foi registrada.",
    },
    you_forgot_check_out: {
      title: "Encerramos seu plantão",
      body: "Não recebemos o check-out de {{site}}, {{startsAt, moment}}, e o plantão foi encerrado no horário previsto.",
    },
    checked_in_after_cancellation: {
      title: "Check-in após cancelamento",
      body: "Chegou um check-in feito sem conexão em {{site}}, {{startsAt, moment}}, com a escala cancelada. Um revisor vai decidir o pagamento.",
    },
    check_in_asked: { title: "Confirme uma chegada", body: "Chegada informada em {{site}}: {{at, moment}}." },
    check_out_asked: { title: "Confirme uma saída", body: "Saída informada em {{site}}: {{at, moment}}." },
    time_confirmed: { title: "Horário confirmado", body: "O gestor confirmou {{at, moment}} em {{site}}." },
    time_declined: {
      title: "Horário recusado",
      body: "O gestor recusou {{at, moment}} em {{site}}. Abra a escala para ver o motivo ou contestar.",
    },
    time_unanswered: {
      title: "Pedido de horário enviado aos revisores",
      body: "O pedido para confirmar {{at, moment}} em {{site}} ficou sem resposta.",
    },
  },
  lines: {
    checked_in: "Check-in feito",
    checked_in_after_no_show: "Check-in feito, o que remove a falta",
    checked_out: "Check-out feito",
    check_out_replaced: "Check-out feito, no lugar do encerramento automático",
    check_in_refused: "Check-in recusado",
    check_out_refused: "Check-out recusado",
    check_in_surplus: "Chegou mais um check-in, que não mudou nada",
    check_out_surplus: "Chegou mais um check-out, que não mudou nada",
    check_in_for_review: "Check-in feito, mas a escala tinha sido cancelada",
    check_out_for_review: "Check-out feito na escala cancelada",
    check_out_for_manager: "Check-out feito enquanto a chegada aguardava o gestor",
    check_in_asked: "Pediu ao gestor para confirmar a chegada em {{at, moment}}",
    check_out_asked: "Pediu ao gestor para confirmar a saída em {{at, moment}}",
    check_in_confirmed: "O gestor confirmou a chegada em {{at, moment}}",
    check_out_confirmed: "O gestor confirmou a saída em {{at, moment}}",
    check_in_declined: "O gestor recusou a chegada em {{at, moment}}",
    check_out_declined: "O gestor recusou a saída em {{at, moment}}",
    marked_no_show: "Falta registrada: nenhum check-in tinha chegado",
    closed_automatically: "Sem check-out, o plantão foi encerrado no horário previsto, {{at, moment}}",
  },
} satisfies Translation<typeof english>;
