import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useRead, useWrite, type Write } from "@/hooks/requests";
import { serverOrigin } from "@/lib/api/address";
import { call } from "@/lib/api/call";
import { Unreachable } from "@/lib/api/errors";
import { enter } from "@/lib/api/sign-in";
import { forgetDeletedAccount } from "@/lib/api/tokens";
import { openPage } from "@/lib/device/browser";
import * as contracts from "@/shared/contracts/accounts";
import type { Written } from "@/shared/contracts/route";

export function useAskForResetCode(): Write<typeof contracts.askForResetCode> {
  return useWrite(contracts.askForResetCode, { refreshes: [] });
}

export function useResetPassword(): UseMutationResult<void, Error, Written<typeof contracts.resetPassword, "body">> {
  return useMutation({ mutationFn: async (body) => enter(await call(contracts.resetPassword, { body })), gcTime: 0 });
}

export function useChangePassword(): Write<typeof contracts.changePassword> {
  return useWrite(contracts.changePassword, { refreshes: [] });
}

export function useDeletionPreview(): UseQueryResult<contracts.DeletionPreview> {
  return useRead(contracts.previewDeletion, "allocations", {}, { staleTime: 0 });
}

export function useDeleteAccount(): UseMutationResult<void, Error, Written<typeof contracts.deleteMe, "body">> {
  return useMutation({
    mutationFn: async (body) => {
      try {
        await call(contracts.deleteMe, { body });
      } catch (error) {
        // If only the reply was lost, any other call learns that the account is gone.
        if (error instanceof Unreachable) await call(contracts.readMe, {}).catch(() => undefined);
        throw error;
      }
      await forgetDeletedAccount();
    },
    gcTime: 0,
  });
}

/** Opens one of the server's own pages, in the app's language. */
export function useOpenPage(): (page: "help" | "privacy") => void {
  const { i18n } = useTranslation();
  return (page) => void openPage(`${serverOrigin}/pages/${page}.${i18n.language}.html`);
}
