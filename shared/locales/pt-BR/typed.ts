import type english from "@/shared/locales/en/typed";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {},
  refusals: {
    phone_format: "Digite o DDD e o número, como (11) 98765-4321.",
    phone_foreign: "Este número é de outro país. Use um telefone do Brasil.",
    phone_service_number: "Este é um número de serviço, como 0800. Use um celular ou um telefone fixo.",
    phone_no_area_code: "Falta o DDD. Digite-o antes do número, como em (11) 98765-4321.",
    phone_unknown_area_code: "O DDD {{areaCode}} não existe. Confira os dois primeiros dígitos.",
    phone_ninth_digit: "Depois do DDD, o celular tem 9 dígitos e começa com 9. Confira se falta algum dígito.",
    cpf_format: "O CPF tem 11 dígitos, sem letras. Digite todos, inclusive zeros à esquerda.",
    cpf_is_cnpj: "Isto parece um CNPJ. Digite o seu CPF, com 11 dígitos.",
    cpf_check_digits: "Este CPF não é válido. Confira cada dígito no seu documento.",
    cnpj_format: "O CNPJ tem 12 números ou letras sem acento e mais 2 dígitos. Digite os 14.",
    cnpj_is_cpf: "Isto parece um CPF. Digite o CNPJ da instituição, com 14 caracteres.",
    cnpj_check_digits: "Este CNPJ não é válido. Confira cada caractere, principalmente a letra O e o zero.",
    pix_key_is_code:
      "Isto é um código Pix copia e cola, não uma chave. Copie a chave em “Minhas chaves”, no app do seu banco.",
    pix_key_landline: "Telefone fixo não pode ser chave Pix. Use um celular ou outro tipo de chave.",
    pix_key_email: "Este e-mail não pode ser chave Pix. Digite como nome@exemplo.com, sem espaços nem acentos.",
    pix_key_email_too_long: "Uma chave de e-mail tem no máximo {{maximum}} caracteres. Use outra chave.",
    pix_key_random: "A chave aleatória tem 32 números e letras de a até f. Copie-a no app do seu banco.",
    money_format: "Digite o valor em números, com vírgula antes dos centavos, como 1.234,56.",
    money_ambiguous: "Este valor pode ser lido de duas formas. Use a vírgula só antes dos centavos, como 1200,00.",
    money_not_positive: "O valor precisa ser de pelo menos R$ 0,01.",
    money_too_large: "Este valor tem dígitos demais. Confira e digite de novo.",
    council_number_format: "Digite o número do registro como está na sua carteira, como 123456.",
    council_number_several: "Há mais de um número aqui. Digite só o do registro, sem o RQE.",
    council_number_short:
      "O registro tem pelo menos 4 dígitos. Se o seu é mais curto, complete com zeros à esquerda: {{padded}}.",
    council_number_long: "O registro tem no máximo 10 dígitos. Confira o número na sua carteira.",
    council_number_unknown_mark:
      "“{{mark}}” não faz parte de um registro deste conselho. Apague esse trecho ou confira o conselho escolhido.",
    council_number_other_council:
      "Este número é do {{council}}, mas você escolheu outro conselho. Corrija um dos dois.",
    council_number_other_state: "Este número é de {{typedUf}}, mas você escolheu {{councilUf}}. Corrija um dos dois.",
    council_number_two_states: "Há dois estados aqui, {{first}} e {{second}}. De qual é o registro? Deixe só esse.",
    council_number_two_categories: "Há duas categorias aqui. Envie um registro para cada uma.",
    council_number_student:
      "EME é a inscrição de estudante estrangeiro e não permite plantões. Informe um registro pleno no CRM.",
    date_format: "Digite dia, mês e ano, como 10/02/2027.",
    date_not_in_calendar: "Esta data não existe. O dia vem primeiro, depois o mês.",
    date_year: "O ano precisa estar entre 2000 e 2099. Confira os dígitos.",
    time_format: "Digite um horário de 00:00 a 23:59, como 19:00 ou 19h30.",
    schedule_ends_first: "O término precisa ser depois do início. Corrija um dos dois.",
    schedule_too_short: "Um plantão dura pelo menos um minuto. Escolha um término mais tarde.",
    schedule_too_long: "Um plantão dura no máximo 24 horas. Divida-o em dois.",
    not_verified: "Para pegar plantões é preciso ter um registro aprovado. Veja a situação no Perfil.",
    credential_mismatch: "Nenhum registro aprovado seu cobre esta especialidade. Adicione um no Perfil.",
    too_early: "O check-in abre {{minutes}} minutos antes do início. Tente de novo nesse horário.",
    too_late:
      "Este plantão já terminou e o check-in fechou. Se você trabalhou, peça à gestão que confirme seus horários.",
    poor_accuracy:
      "Sua localização não está precisa o bastante. Ative a localização exata, vá para perto de uma janela ou área aberta e tente de novo.",
    mocked_location:
      "Seu celular está informando uma localização simulada. Desative o app de localização fictícia e tente de novo.",
    outside_geofence:
      "Você está a {{distanceM, distance}} da unidade. Chegue a até {{geofenceM, distance}} dela e tente de novo.",
  },
  notices: {},
} satisfies Translation<typeof english>;
