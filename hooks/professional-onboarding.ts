import { useEffect } from "react";
import type { FieldValues, Path } from "react-hook-form";
import { z } from "zod";
import { useMe } from "@/hooks/accounts";
import { useContractForm, type ContractForm } from "@/hooks/contract-form";
import { useCredentialForm, type CredentialForm, type CredentialValues } from "@/hooks/credential-form";
import { useDraft } from "@/hooks/draft";
import type { DocumentPicker } from "@/hooks/picked-files";
import { useCreateProfile, useUpdateMe, useUpdateProfile } from "@/hooks/professional-profile";
import { Refused } from "@/lib/api/errors";
import type { Me } from "@/shared/contracts/accounts";
import { point, reportRefusal } from "@/shared/contracts/fields";
import { personalFields, profileFields, typedPixKey } from "@/shared/contracts/professional-profile";
import { formatCpf } from "@/shared/rules/cpf";
import { formatPhone } from "@/shared/rules/phone";
import { formatPixKey } from "@/shared/rules/pix-key";
import { withoutMask } from "@/shared/rules/typed-text";

const usualRadiusKm = 20;

const homePoint = point.nullable().superRefine((chosen, context) => {
  if (!chosen) reportRefusal(context, { code: "home_needed" });
});
const schema = z.intersection(profileFields.extend({ ...personalFields.shape, homePoint }), typedPixKey);

export type ProfileValues = z.input<typeof schema>;
export type ProfileForm = ContractForm<ProfileValues>;

export const onboardingSteps = ["you", "specialties", "registration", "document", "pix", "area", "summary"] as const;
export type OnboardingStep = (typeof onboardingSteps)[number];

type FieldsByStep<Values> = Partial<Record<OnboardingStep, (keyof Values)[]>>;

const profileFieldsOf: FieldsByStep<ProfileValues> = {
  you: ["name", "cpf", "phone"],
  specialties: ["specialties"],
  pix: ["pixKeyType", "pixKey"],
  area: ["radiusKm", "homePoint"],
};
const credentialFieldsOf: FieldsByStep<CredentialValues> = {
  registration: ["councilType", "councilNumber", "councilUf", "category"],
  document: ["document"],
};

function stepHolding(fields: string[]): OnboardingStep | undefined {
  return onboardingSteps.find((step) =>
    [...(profileFieldsOf[step] ?? []), ...(credentialFieldsOf[step] ?? [])].some((field) => fields.includes(field)),
  );
}

function startingValues({ user, professional }: Me): ProfileValues {
  const personal = { name: user.name, phone: formatPhone(user.phone) };
  if (!professional) {
    return {
      ...personal,
      cpf: "",
      specialties: [],
      pixKeyType: "cpf",
      pixKey: "",
      radiusKm: usualRadiusKm,
      homePoint: null,
    };
  }
  const { cpf, specialties, pixKeyType, pixKey, radiusKm } = professional;
  const typed = { cpf: formatCpf(cpf), pixKey: formatPixKey(pixKeyType, pixKey) };
  return { ...personal, ...typed, specialties, pixKeyType, radiusKm, homePoint: professional.homePoint };
}

/** A form rechecks as one types only after it has been submitted, and a step is not a submission. */
function useErrorsClearedByEditing<Values extends FieldValues>({ subscribe, clearErrors }: ContractForm<Values>): void {
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ name }) => name && clearErrors(name as Path<Values>) }),
    [subscribe, clearErrors],
  );
}

export interface Onboarding {
  step: OnboardingStep;
  profile: ProfileForm;
  credential: CredentialForm;
  picker: DocumentPicker;
  /** Opens a step from the summary, to which it then returns. */
  edit: (step: OnboardingStep) => void;
  back?: () => void;
  next: () => void;
  finish: () => void;
  sending: boolean;
  progress?: number;
}

export function useProfessionalOnboarding(onDone: () => void): Onboarding {
  const me = useMe();
  const resumedAt = me.professional ? "registration" : "you";
  const [place, setPlace, discardPlace] = useDraft<{ step: OnboardingStep; editing?: boolean }>("onboarding", {
    step: resumedAt,
  });
  const profile = useContractForm(schema, { defaultValues: startingValues(me), draft: "onboarding-profile" });
  const { form: credential, picker, send, progress } = useCredentialForm();
  const [lastCpf, setLastCpf, discardLastCpf] = useDraft("onboarding-cpf", profile.getValues("cpf"));
  const [updateMe, createProfile, updateProfile] = [useUpdateMe(), useCreateProfile(), useUpdateProfile()];
  useErrorsClearedByEditing(profile);
  useErrorsClearedByEditing(credential);

  const { step, editing } = place;
  const index = onboardingSteps.indexOf(step);
  const earlier = onboardingSteps[index - 1];
  const edit = (edited: OnboardingStep): void => setPlace({ step: edited, editing: true });

  async function isValid(checked: OnboardingStep): Promise<boolean> {
    if (checked === "document" && !(await picker.settled())) return false;
    const [ofProfile, ofCredential] = [profileFieldsOf[checked], credentialFieldsOf[checked]];
    if (ofProfile) return profile.trigger(ofProfile, { shouldFocus: true });
    return !ofCredential || credential.trigger(ofCredential, { shouldFocus: true });
  }

  /** A key that was her CPF follows its correction, or her pay would go to whoever has the mistyped one. */
  function correctCpfKey(): void {
    const { cpf, pixKeyType, pixKey } = profile.getValues();
    if (pixKeyType === "cpf" && pixKey && withoutMask(pixKey) === withoutMask(lastCpf)) profile.setValue("pixKey", cpf);
    setLastCpf(cpf);
  }

  async function next(): Promise<void> {
    if (!(await isValid(step))) return;
    if (step === "you") correctCpfKey();
    profile.clearErrors();
    credential.clearErrors();
    setPlace({ step: editing ? "summary" : (onboardingSteps[index + 1] ?? step) });
  }

  /** A refusal about a field opens that field's step, with the reason beside it. */
  function returnToField<Values extends FieldValues>(form: ContractForm<Values>, error: unknown): never {
    const fields = error instanceof Refused ? error.fields : {};
    for (const [name, message] of Object.entries(fields)) form.setError(name as Path<Values>, { message });
    const refusedStep = stepHolding(Object.keys(fields));
    if (refusedStep) edit(refusedStep);
    throw error;
  }

  async function saveProfile({ name, phone, pixKeyType, pixKey, ...fields }: ProfileValues): Promise<void> {
    await updateMe.mutateAsync({ body: { name, phone } });
    if (me.professional) await updateProfile.mutateAsync({ body: fields });
    else await createProfile.mutateAsync({ body: { ...fields, pixKeyType, pixKey } });
  }

  const sendCredential = credential.submit(async (values) => {
    await send(values).catch((error: unknown) => returnToField(credential, error));
    discardPlace();
    discardLastCpf();
    onDone();
  });

  const sendAll = profile.submit(async (values) => {
    await saveProfile(values).catch((error: unknown) => returnToField(profile, error));
    sendCredential();
  });

  async function finish(): Promise<void> {
    for (const each of onboardingSteps) if (!(await isValid(each))) return edit(each);
    credential.clearErrors();
    sendAll();
  }

  return {
    step,
    profile,
    credential,
    picker,
    edit,
    back: earlier && (() => setPlace({ step: earlier })),
    next: () => void next(),
    finish: () => void finish(),
    sending: profile.formState.isSubmitting || credential.formState.isSubmitting,
    progress,
  };
}
