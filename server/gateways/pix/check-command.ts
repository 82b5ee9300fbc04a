import { Command, Option } from "commander";
import { checkConformance } from "@/server/gateways/pix/conformance";
import { loadOperatorRail } from "@/server/gateways/pix/operator-rail";
import { StartupError } from "@/server/settings";
import { readCnpj } from "@/shared/rules/cnpj";
import { readCpf } from "@/shared/rules/cpf";
import { readPixKey } from "@/shared/rules/pix-key";
import type { Reading } from "@/shared/rules/refusal";
import { pixKeyTypes, type PixKeyType } from "@/shared/rules/vocabulary";

interface Options {
  keyType: PixKeyType;
  key: string;
  cpf: string;
  payerCnpj: string;
}

function valueOf(option: string, reading: Reading<string>): string {
  if (reading.refusal) throw new StartupError(`${option} is not valid (${reading.refusal.code})`);
  return reading.value;
}

export const checkPixRail = new Command("check-pix-rail")
  .description("try a bank adapter by really paying one cent to a key of your own")
  .argument("<module>", "the adapter's path")
  .addOption(new Option("--key-type <type>", "the key's type").choices(pixKeyTypes).makeOptionMandatory())
  .requiredOption("--key <key>", "a Pix key of your own")
  .requiredOption("--cpf <cpf>", "its holder's CPF")
  .requiredOption("--payer-cnpj <cnpj>", "the organisation whose account pays")
  .action(async (path: string, options: Options) => {
    const results = await checkConformance(() => loadOperatorRail(path), {
      pixKeyType: options.keyType,
      pixKey: valueOf("--key", readPixKey(options.keyType, options.key)),
      payeeCpf: valueOf("--cpf", readCpf(options.cpf)),
      payerCnpj: valueOf("--payer-cnpj", readCnpj(options.payerCnpj)),
    });
    for (const { name, failure } of results)
      console.log(failure === undefined ? `ok    ${name}` : `FAIL  ${name}: ${failure}`);
    if (results.some(({ failure }) => failure !== undefined)) process.exitCode = 1;
  });
