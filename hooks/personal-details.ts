import { useWatch } from "react-hook-form";
import { z } from "zod";
import { useMe } from "@/hooks/accounts";
import { useContractForm, type ContractForm } from "@/hooks/contract-form";
import { useChangePixKey } from "@/hooks/payouts";
import { useUpdateMe, useUpdateProfile } from "@/hooks/professional-profile";
import { reportRefusal } from "@/shared/contracts/fields";
import { personalFields, profileFields } from "@/shared/contracts/professional-profile";
import { formatCpf, readCpf } from "@/shared/rules/cpf";
import { formatPhone } from "@/shared/rules/phone";
import { sameWords } from "@/shared/rules/plain-words";

export const keyAnswers = ["follow", "later"] as const;

const fields = personalFields.extend({
  cpf: profileFields.shape.cpf.optional(),
  keyAnswer: z.enum(keyAnswers).optional(),
  password: z.string(),
});
type Values = z.input<typeof fields>;

interface PersonalDetails {
  form: ContractForm<Values>;
  save: (values: Values) => Promise<void>;
  needsReview: boolean;
  /** Her Pix key is the CPF that she is replacing. */
  asksAboutKey: boolean;
  movesKey: boolean;
}

export function usePersonalDetails(): PersonalDetails {
  const { user, professional } = useMe();
  const [updateMe, updateProfile, changeKey] = [useUpdateMe(), useUpdateProfile(), useChangePixKey()];
  const keyIsCpf = professional?.pixKeyType === "cpf" && professional.pixKey === professional.cpf;

  const schema = fields.superRefine(({ cpf, keyAnswer, password }, context) => {
    if (!keyIsCpf || cpf === professional.cpf) return;
    if (!keyAnswer) reportRefusal(context, { code: "not_an_option" }, "keyAnswer");
    if (keyAnswer === "follow" && !password) reportRefusal(context, { code: "required" }, "password");
  });
  const form = useContractForm(schema, {
    defaultValues: {
      name: user.name,
      phone: formatPhone(user.phone),
      cpf: professional && formatCpf(professional.cpf),
      password: "",
    },
  });
  const [name, typedCpf, keyAnswer] = useWatch({ control: form.control, name: ["name", "cpf", "keyAnswer"] });
  const cpf = readCpf(typedCpf ?? "").value;
  const newCpf = cpf === professional?.cpf ? undefined : cpf;
  const asksAboutKey = keyIsCpf && newCpf !== undefined;
  const movesKey = asksAboutKey && keyAnswer === "follow";

  async function save({ phone, password }: Values): Promise<void> {
    // The key goes first, so that a wrong password changes nothing.
    if (movesKey) await changeKey.mutateAsync({ body: { pixKeyType: "cpf", pixKey: newCpf, password } });
    if (newCpf) await updateProfile.mutateAsync({ body: { cpf: newCpf } });
    await updateMe.mutateAsync({ body: { name, phone } });
  }

  const needsReview =
    professional?.verification === "verified" && (newCpf !== undefined || !sameWords(name, user.name));
  return { form, save, needsReview, asksAboutKey, movesKey };
}
