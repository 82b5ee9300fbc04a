import type english from "@/shared/locales/en/onboarding";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    steps: {
      you: { title: "Sobre você", text: "Um revisor compara estes dados com o seu documento." },
      specialties: { title: "Seu trabalho", text: "Você vê os plantões das especialidades que escolher." },
      registration: { title: "Seu registro", text: "Digite como está no seu carimbo, e nós preenchemos o resto." },
      document: { title: "Seu documento", text: "Um PDF, ou fotos da frente e do verso." },
      pix: { title: "Para receber", text: "As instituições pagam direto a você, por Pix." },
      area: { title: "Onde buscar plantões", text: "Buscamos plantões até esta distância de você." },
      summary: {
        title: "Confira e envie",
        text: "Você já pode ver os plantões enquanto um revisor confere seu documento.",
      },
    },
    next: "Continuar",
    edit: "Editar",
    name: "Nome completo",
    nameHint: "Como está no seu documento.",
    phone: "Telefone",
    cpf: "CPF",
    cpfTitle: "Por que pedimos seu CPF",
    cpfText:
      "Ele confirma quem você é e permite a quem paga conferir que a chave Pix é sua. Não aparece nas suas candidaturas.",
    specialties: "Especialidades",
    needs: {
      nursing: "Exige COREN de enfermeiro(a) (ENF)",
      physiotherapy: "Exige CREFITO",
      nursing_technician: "Exige COREN de técnico(a) (TE) ou enfermeiro(a)",
      elderly_caregiver: "Basta um documento de identidade",
      doctor: "Exige CRM",
      other: "Basta um documento de identidade",
    },
    experience: "Sua experiência (opcional)",
    experienceHint: "Poucas linhas, para as instituições a que você se candidatar.",
    experienceExample: "6 anos em UTI adulto e pronto-socorro. ACLS em dia.",
    needsReview: "Um novo nome ou CPF exige nova análise",
    oldCpfKey: {
      question: "Sua chave Pix é o CPF que você está corrigindo. Trocar também?",
      follow: "Sim, usar o CPF correto",
      followText: "Ele precisa estar cadastrado como chave no seu banco.",
      later: "Não, vou escolher outra chave",
      laterText: "Até lá, os pagamentos são enviados para o CPF antigo.",
    },
    pixTitle: "Use uma chave no seu nome",
    pixText: "O valor inteiro vai para você. Não retemos dinheiro nem cobramos taxa.",
    pixKeyType: "Tipo de chave",
    pixKey: "Chave Pix",
    pixSaved: "Esta chave já está salva. Você pode trocá-la depois, com a sua senha.",
    useOwn: { cpf: "Usar meu CPF", phone: "Usar meu telefone" },
    radius: "Raio",
    home: "Onde você mora",
    homeText:
      "Usamos este local nos alertas urgentes e quando a localização está desligada. As instituições nunca o veem.",
    toCheck: "A conferir",
    willCover: "Depois de aprovado, cobre",
    file: "Arquivo {{number}}",
    uncovered: "Este registro não cobre: {{specialties}}. Você pode adicionar outro depois, em Registros.",
  },
  refusals: {
    home_needed: "Indique onde você mora: sua posição, uma cidade ou um ponto no mapa.",
  },
  notices: {
    pix_key_is_old_cpf: {
      title: "Troque sua chave Pix",
      body: "Ela ainda é o CPF que você corrigiu, e seu pagamento pode ir para outra pessoa.",
    },
  },
} satisfies Translation<typeof english>;
