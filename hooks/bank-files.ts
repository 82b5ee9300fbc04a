import { useMutation, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { moneyMoves } from "@/hooks/payouts";
import { refreshTopics, usePages, useRead, useWrite, type Pages, type Write } from "@/hooks/requests";
import type { Answer } from "@/lib/api/call";
import { errorMessage, Refused } from "@/lib/api/errors";
import { upload } from "@/lib/api/upload";
import { forgetFile } from "@/lib/device/files/file-store";
import { pickFiles } from "@/lib/device/files/pick";
import type { PickedFile } from "@/lib/device/files/picked-file";
import { refusalMessage } from "@/lib/i18n/language";
import * as contracts from "@/shared/contracts/bank-files";
import { fileSizeRefusal } from "@/shared/rules/document-file";
import type { Reading, Refusal } from "@/shared/rules/refusal";

export function useBankDetails(): UseQueryResult<Answer<typeof contracts.readBankDetails>> {
  return useRead(contracts.readBankDetails, "payouts", {});
}

/** No account was given yet, or the one given cannot make a file. */
export function useNeedsBankDetails(): boolean {
  const { data } = useBankDetails();
  return data !== undefined && data.details?.problem !== null;
}

export function useSaveBankDetails(): Write<typeof contracts.saveBankDetails> {
  return useWrite(contracts.saveBankDetails, { refreshes: ["payouts"] });
}

export function useBankFiles(): Pages<typeof contracts.listBankFiles> {
  return usePages(contracts.listBankFiles, "payouts", {});
}

export function useBankFile(id: string): UseQueryResult<contracts.BankFileDetail> {
  return useRead(contracts.readBankFile, "payouts", { params: { id } });
}

export function useCreateBankFile(): Write<typeof contracts.createBankFile> {
  return useWrite(contracts.createBankFile, moneyMoves);
}

export function useVoidBankFile(): Write<typeof contracts.voidBankFile> {
  return useWrite(contracts.voidBankFile, moneyMoves);
}

export function useReplaceBankFile(): Write<typeof contracts.replaceBankFile> {
  return useWrite(contracts.replaceBankFile, moneyMoves);
}

export interface ReturnUpload {
  fileName?: string;
  /** What each line would do, or did once `applied`. */
  report?: contracts.ReturnReport;
  applied: boolean;
  reading: boolean;
  applying: boolean;
  /** Why the file was not read, or not applied. */
  problem?: string;
  choose: () => void;
  previewAgain: () => void;
  apply: () => void;
}

function refused(refusal: Refusal): Refused {
  return new Refused(422, { code: refusal.code, message: refusalMessage(refusal) });
}

/** A return file on its way in: chosen, previewed, then applied. */
export function useReturnUpload(): ReturnUpload {
  const [file, setFile] = useState<PickedFile>();
  // It names people, so its copy does not outlast the screen.
  useEffect(() => () => void (file && forgetFile(file.id)), [file]);

  const preview = useMutation({
    mutationFn: async (pick: Reading<PickedFile>) => {
      setFile(pick.value);
      if (pick.refusal) throw refused(pick.refusal);
      const tooLarge = fileSizeRefusal(pick.value.bytes, contracts.returnLimits.maxBytes);
      if (tooLarge) throw refused(tooLarge);
      return upload(contracts.previewReturn, {}, [pick.value]);
    },
    gcTime: 0,
  });
  const apply = useMutation({
    mutationFn: (chosen: PickedFile) => upload(contracts.applyReturn, {}, [chosen]),
    onSuccess: () => refreshTopics(moneyMoves.refreshes),
    gcTime: 0,
  });
  const picker = useMutation({
    mutationFn: () => pickFiles(),
    onSuccess: ([pick]) => {
      if (!pick) return;
      apply.reset();
      preview.mutate(pick);
    },
    gcTime: 0,
  });

  const error = picker.error ?? apply.error ?? preview.error;
  return {
    fileName: file?.name,
    report: apply.data ?? preview.data,
    applied: apply.isSuccess,
    reading: preview.isPending,
    applying: apply.isPending,
    problem: error ? errorMessage(error) : undefined,
    choose: () => picker.mutate(),
    previewAgain: () => file && preview.mutate({ value: file }),
    apply: () => file && apply.mutate(file),
  };
}
