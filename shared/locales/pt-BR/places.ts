import type english from "@/shared/locales/en/places";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    help: {
      denied: {
        title: "Localização não permitida",
        text: "O check-in precisa da sua localização para confirmar que você está na unidade. Ela só é lida com o app aberto, e ninguém é rastreado.",
        steps:
          "1. Toque no ícone à esquerda do endereço desta página.\n2. Em permissões, permita a Localização.\n3. Volte e tente de novo.",
      },
      approximate: {
        title: "Precisamos da localização exata",
        text: "Seu aparelho informa só uma posição aproximada, que não comprova que você está na unidade. Ative a localização exata.",
        steps:
          "1. Nas configurações do aparelho, abra a permissão de localização deste navegador.\n2. Ative a Localização exata. Se estiver no computador, use um celular.\n3. Volte e tente de novo.",
      },
      off: {
        title: "A localização está desligada",
        text: "Ligue a localização do aparelho. Ela só é lida com o app aberto.",
        steps:
          "1. Nas configurações do aparelho, ligue a Localização.\n2. Permita que este navegador a use.\n3. Volte e tente de novo.",
      },
      timeout: {
        title: "Não encontramos sua posição",
        text: "O sinal está fraco aqui. Vá para perto de uma janela ou para fora, deixe o Wi-Fi ligado e tente de novo.",
      },
      openSettings: "Abrir configurações",
      stepsTitle: "No seu navegador",
      retry: "Tentar de novo",
    },
    pretend: {
      label: "Demonstração: fingir que estou…",
      home: "Em casa",
      near_site: "A 500 m da unidade",
      at_site: "Na unidade",
      real: "Na posição real",
    },
    map: {
      unavailable: "Mapa de ruas indisponível. Pinos em escala.",
      north: "N",
      several: "{{label}}, e mais {{more}} aqui",
    },
    picker: {
      here: "Estou aqui",
      town: "Escolher cidade",
      paste: "Colar coordenadas",
      zoomIn: "Aproximar",
      zoomOut: "Afastar",
      near: "{{town}}, {{uf}}",
      chosen: "Local escolhido",
      map: "Mapa do local escolhido",
      tapToMove: "Toque no mapa para mover o pino.",
      imprecise: "Seu aparelho tem margem de erro de {{accuracyM, distance}}. Confira o pino.",
      noPosition: "Você também pode escolher uma cidade ou colar coordenadas.",
      townName: "Cidade",
      townExample: "São Paulo, Manaus, Recife…",
      district: "{{municipality}}, {{uf}}",
      noTown: "Nenhuma cidade com esse nome",
      noTownText: "Confira a grafia ou tente uma cidade vizinha.",
      credit: "Localidades do IBGE e do GeoNames (CC BY 4.0).",
      coordinates: "Coordenadas ou link de mapa",
      coordinatesHint: "Em um app de mapas, toque e segure o local e copie os números, como -23.5575, -46.6700.",
      usePoint: "Usar este local",
    },
  },
  refusals: {
    outside_brazil: "Este local fica fora do Brasil. Escolha uma cidade ou confira os sinais de menos das coordenadas.",
    point_swapped: "Latitude e longitude estão invertidas. A latitude vem primeiro, como em -23.5575, -46.6700.",
    coordinates_unreadable: "Informe latitude e longitude, como -23.5575, -46.6700, ou um link de mapa.",
    coordinates_out_of_range: "A latitude vai até 90°, a longitude até 180°, e minutos e segundos até 59.",
    link_without_coordinates:
      "Este link não traz coordenadas. Abra-o e copie os números do local ou o endereço completo da página.",
    town_not_found: "Não achamos a cidade neste endereço. Termine com cidade e estado, como em “Campinas - SP”.",
  },
  notices: {},
} satisfies Translation<typeof english>;
