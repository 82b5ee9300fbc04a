import type { SiteKey } from "@/server/demo/script/employers";
import type { ProfessionalKey } from "@/server/demo/script/people";
import type { Specialty } from "@/shared/rules/vocabulary";

/** A kind of shift that a site needs again and again. */
export interface Post {
  site: SiteKey;
  specialty: Specialty;
  /** `HH:mm` at the site, unless a scene needs another time. */
  start: string;
  minutes: number;
  payCents: number;
  description: string;
  requirements: string;
  slots?: number;
  urgent?: boolean;
}

export const posts = {
  icuNight: {
    site: "hospital",
    specialty: "nursing",
    start: "19:00",
    minutes: 720,
    payCents: 52_000,
    slots: 2,
    description: "UTI adulto, 10 leitos. Passagem de plantão às 18h45, no 4º andar. Ceia e sala de descanso no local.",
    requirements: "Um ano de experiência em terapia intensiva. Manejo de ventilação mecânica e drogas vasoativas.",
  },
  wardDay: {
    site: "hospital",
    specialty: "nursing",
    start: "07:00",
    minutes: 720,
    payCents: 42_000,
    description: "Clínica médica, 24 leitos, com quatro técnicos na equipe. Almoço no refeitório.",
    requirements: "Experiência com prontuário eletrônico e sistematização da assistência.",
  },
  triage: {
    site: "emergency",
    specialty: "nursing",
    start: "13:00",
    minutes: 360,
    payCents: 29_000,
    urgent: true,
    description: "Classificação de risco no pronto atendimento adulto, para cobrir uma licença médica.",
    requirements: "Curso do Protocolo de Manchester.",
  },
  medication: {
    site: "emergency",
    specialty: "nursing_technician",
    start: "07:00",
    minutes: 720,
    payCents: 22_000,
    slots: 2,
    description: "Sala de medicação e observação, 12 poltronas. Uniforme fornecido na entrada.",
    requirements: "Prática em punção venosa e eletrocardiograma.",
  },
  emergencyDoctor: {
    site: "emergency",
    specialty: "doctor",
    start: "19:00",
    minutes: 720,
    payCents: 160_000,
    urgent: true,
    description: "Porta do pronto atendimento, cerca de 45 consultas por noite, com retaguarda de UTI.",
    requirements: "ACLS dentro da validade.",
  },
  respiratory: {
    site: "hospital",
    specialty: "physiotherapy",
    start: "07:00",
    minutes: 360,
    payCents: 27_000,
    description: "Fisioterapia respiratória e motora na UTI e na semi-intensiva.",
    requirements: "Experiência com desmame ventilatório.",
  },
  infusion: {
    site: "clinic",
    specialty: "nursing",
    start: "08:00",
    minutes: 480,
    payCents: 34_000,
    description: "Centro de infusão, oito poltronas, com pacientes agendados. A cinco minutos do metrô.",
    requirements: "Manejo de cateter totalmente implantado.",
  },
  careNight: {
    site: "careHome",
    specialty: "elderly_caregiver",
    start: "19:00",
    minutes: 720,
    payCents: 18_000,
    slots: 2,
    description: "Acompanhamento noturno de uma idosa acamada: higiene, mudança de decúbito e companhia.",
    requirements: "Curso de cuidador. Paciência com pessoas com demência.",
  },
  reception: {
    site: "clinic",
    specialty: "other",
    start: "07:00",
    minutes: 360,
    payCents: 13_000,
    description: "Maqueiro para o transporte de pacientes entre a recepção e as salas de exame.",
    requirements: "Sapato fechado.",
  },
  maternityNight: {
    site: "maternity",
    specialty: "nursing",
    start: "19:00",
    minutes: 720,
    payCents: 48_000,
    description: "Alojamento conjunto, 18 leitos, com apoio à amamentação. Estacionamento gratuito.",
    requirements: "Experiência em obstetrícia ou neonatologia.",
  },
  nursery: {
    site: "maternity",
    specialty: "nursing_technician",
    start: "13:00",
    minutes: 360,
    payCents: 14_000,
    description: "Berçário de cuidados intermediários, 10 berços.",
    requirements: "Seis meses de experiência com recém-nascidos.",
  },
  manausNight: {
    site: "manaus",
    specialty: "nursing",
    start: "19:00",
    minutes: 720,
    payCents: 45_000,
    description: "Enfermaria de doenças tropicais, 20 leitos. Transporte de volta pela manhã.",
    requirements: "Vacina de febre amarela em dia.",
  },
  rioBrancoDay: {
    site: "rioBranco",
    specialty: "doctor",
    start: "07:00",
    minutes: 720,
    payCents: 175_000,
    description: "Clínica geral, com demanda espontânea e pequenas suturas.",
    requirements: "Experiência em atenção primária.",
  },
  // These two are short because each must be open for check-in now, and one person cannot hold overlapping shifts.
  vaccines: {
    site: "outpatients",
    specialty: "nursing",
    start: "12:00",
    minutes: 15,
    payCents: 6_000,
    urgent: true,
    description: "Cobertura rápida da sala de vacinas, durante o intervalo da equipe.",
    requirements: "Demonstração: candidate-se, confirme como instituição e faça o check-in em seguida.",
  },
  dressing: {
    site: "emergency",
    specialty: "nursing",
    start: "12:00",
    minutes: 15,
    payCents: 7_500,
    description: "Troca de curativo de um paciente em pós-operatório. O material fica na sala 2.",
    requirements: "Demonstração: este plantão já está confirmado, para você experimentar o check-in.",
  },
} satisfies Record<string, Post>;

/** What is on offer in the coming week: each post comes round every so many days. */
export const rota: { post: Post; everyDays: number; applicants?: ProfessionalKey[] }[] = [
  { post: posts.icuNight, everyDays: 2, applicants: ["bruno", "helena", "igor"] },
  { post: posts.wardDay, everyDays: 3 },
  { post: posts.triage, everyDays: 4, applicants: ["helena"] },
  { post: posts.medication, everyDays: 3, applicants: ["camila", "joana"] },
  { post: posts.emergencyDoctor, everyDays: 4, applicants: ["diego"] },
  { post: posts.respiratory, everyDays: 4 },
  { post: posts.infusion, everyDays: 2, applicants: ["bruno"] },
  { post: posts.careNight, everyDays: 3, applicants: ["fatima"] },
  { post: posts.reception, everyDays: 5 },
  { post: posts.maternityNight, everyDays: 3, applicants: ["ana", "igor"] },
  { post: posts.nursery, everyDays: 4 },
  { post: posts.manausNight, everyDays: 3, applicants: ["kaue"] },
  { post: posts.rioBrancoDay, everyDays: 4 },
];

export const praiseOfProfessionals = [
  { stars: 5, comment: "Pontual, com registros completos. Queremos de volta." },
  { stars: 5, comment: "Entrosou-se com a equipe logo na primeira hora." },
  { stars: 4, comment: "Ótimo cuidado com os pacientes. Levou um tempo para pegar o nosso sistema." },
  { stars: 5, comment: "Manteve a calma em uma intercorrência difícil." },
  { stars: 5, comment: "As famílias elogiaram a atenção." },
  { stars: 5 },
  { stars: 5, comment: "Passagem de plantão clara e organizada." },
];

export const praiseOfEmployers = [
  { stars: 5, comment: "Equipe acolhedora, e o Pix caiu no mesmo dia." },
  { stars: 4, comment: "Plantão puxado, mas não faltou material." },
  { stars: 5, comment: "Tudo como estava no anúncio." },
  { stars: 5 },
  { stars: 4, comment: "Boa estrutura. A liberação na portaria demorou um pouco." },
];
