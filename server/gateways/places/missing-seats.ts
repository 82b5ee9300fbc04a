import type { Point } from "@/shared/rules/vocabulary";

/**
 * By the IBGE's code, the centres of the municipalities that GeoNames lacks or misplaces, to about 1 km.
 * The positions are those of Kelvin S. do Prado's municipios-brasileiros (MIT).
 */
export const missingSeats: Record<string, Point> = {
  5201207: { lat: -18.33, lng: -48.22 }, // Anhanguera
  3507209: { lat: -22.27, lng: -50.54 }, // Borá
  2701506: { lat: -9.96, lng: -36.79 }, // Campo Grande
  2702108: { lat: -8.92, lng: -35.72 }, // Colônia Leopoldina
  2104701: { lat: -5.41, lng: -44.34 }, // Graça Aranha
  2607109: { lat: -7.67, lng: -37.46 }, // Ingazeira
  2513653: { lat: -6.48, lng: -38.48 }, // Joca Claudino
  2507705: { lat: -7.06, lng: -36.58 }, // Juazeirinho
  3302858: { lat: -22.8, lng: -43.46 }, // Mesquita
  5005681: { lat: -23.94, lng: -54.28 }, // Mundo Novo
  1100148: { lat: -11.72, lng: -62.31 }, // Nova Brasilândia D'Oeste
  2706307: { lat: -9.41, lng: -36.63 }, // Palmeira dos Índios
  2410009: { lat: -6.26, lng: -38.05 }, // Pilões
  3151107: { lat: -21.66, lng: -42.34 }, // Pirapetinga
  2513901: { lat: -6.49, lng: -37.45 }, // São Bento
  1720499: { lat: -11.97, lng: -48.24 }, // São Valério
  3166600: { lat: -19.44, lng: -45.8 }, // Serra da Saudade
};
