/** The state capitals and other large towns, roughly by size. The gazetteer has no populations to rank by. */
// prettier-ignore
export const largestTowns = [
  "São Paulo/SP", "Rio de Janeiro/RJ", "Brasília/DF", "Fortaleza/CE", "Salvador/BA", "Belo Horizonte/MG",
  "Manaus/AM", "Curitiba/PR", "Recife/PE", "Goiânia/GO", "Porto Alegre/RS", "Belém/PA", "Guarulhos/SP",
  "Campinas/SP", "São Luís/MA", "Maceió/AL", "Campo Grande/MS", "São Gonçalo/RJ", "Teresina/PI", "João Pessoa/PB",
  "São Bernardo do Campo/SP", "Duque de Caxias/RJ", "Nova Iguaçu/RJ", "Natal/RN", "Santo André/SP", "Osasco/SP",
  "Sorocaba/SP", "Uberlândia/MG", "Ribeirão Preto/SP", "São José dos Campos/SP", "Cuiabá/MT",
  "Jaboatão dos Guararapes/PE", "Contagem/MG", "Joinville/SC", "Feira de Santana/BA", "Aracaju/SE", "Londrina/PR",
  "Juiz de Fora/MG", "Florianópolis/SC", "Aparecida de Goiânia/GO", "Serra/ES", "Campos dos Goytacazes/RJ",
  "Niterói/RJ", "São José do Rio Preto/SP", "Vila Velha/ES", "Caxias do Sul/RS", "Porto Velho/RO", "Macapá/AP",
  "Santos/SP", "Campina Grande/PB", "Boa Vista/RR", "Maringá/PR", "Rio Branco/AC", "Cascavel/PR", "Vitória/ES",
  "Palmas/TO", "Santa Maria/RS",
];
