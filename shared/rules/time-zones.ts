/** Brazil's IANA zones, with how many hours each is behind UTC. None has had summer time since 2019. */
const hoursBehind = {
  "America/Noronha": 2,
  "America/Sao_Paulo": 3,
  "America/Araguaina": 3,
  "America/Bahia": 3,
  "America/Belem": 3,
  "America/Fortaleza": 3,
  "America/Maceio": 3,
  "America/Recife": 3,
  "America/Santarem": 3,
  "America/Manaus": 4,
  "America/Boa_Vista": 4,
  "America/Campo_Grande": 4,
  "America/Cuiaba": 4,
  "America/Porto_Velho": 4,
  "America/Rio_Branco": 5,
  "America/Eirunepe": 5,
} as const;

export type BrazilianZone = keyof typeof hoursBehind;
export const brazilianZones = Object.keys(hoursBehind) as BrazilianZone[];

export const clocks = [2, 3, 4, 5] as const;

/** Which of Brazil's four clocks a zone keeps, as hours behind UTC. */
export function clockOf(timeZone: string): (typeof clocks)[number] | undefined {
  return hoursBehind[timeZone as BrazilianZone];
}

/** A zone that keeps this clock: the proposed one if it does, else the best known. */
export function zoneKeeping(clock: number, proposed: string): BrazilianZone | undefined {
  const keeping = brazilianZones.filter((zone) => hoursBehind[zone] === clock);
  return keeping.find((zone) => zone === proposed) ?? keeping[0];
}
