import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FileSummary, standingOf } from "@/components/bank-files/file-summary";
import { PayeeChoice } from "@/components/bank-files/payee-choice";
import { PayingAccount } from "@/components/bank-files/paying-account";
import { useFileChoice } from "@/components/bank-files/use-file-choice";
import { Button } from "@/components/ui/button";
import { ListScreen } from "@/components/ui/list-screen";
import { Note } from "@/components/ui/note";
import { SwitchRow } from "@/components/ui/switch-row";
import { useBankFiles, useCreateBankFile, useNeedsBankDetails } from "@/hooks/bank-files";
import { refreshTopics } from "@/hooks/requests";
import { maxPayeesInFile } from "@/shared/contracts/bank-files";

const openFile = ({ id }: { id: string }): void => router.replace(`/org/bank-files/${id}`);

export default function NewBankFileScreen(): ReactElement {
  const { t } = useTranslation();
  const choice = useFileChoice();
  const { offered, chosen } = choice;
  const create = useCreateBankFile();
  const needsDetails = useNeedsBankDetails();
  const unsent = useBankFiles().items.filter((file) => standingOf(file) === "unsent");
  const totalCents = chosen.reduce((sum, { netCents }) => sum + netCents, 0);

  // The file may have been made although its reply was lost. Reloading then shows it among the unsent.
  const make = (): void =>
    create.mutate(
      { body: { payoutIds: chosen.flatMap(({ payoutIds }) => payoutIds) } },
      { onSuccess: openFile, onError: () => void refreshTopics(["payouts"]) },
    );

  const footer = needsDetails ? (
    <Button label={t("bank.details.enter")} onPress={() => router.push("/org/bank-details")} />
  ) : (
    offered.length > 0 && (
      <>
        {create.error && <Note tone="error" text={create.error.message} />}
        <Button
          label={t("bank.new.make", { count: chosen.length, totalCents })}
          busy={create.isPending || choice.loading}
          disabled={chosen.length === 0}
          disabledReason={t("bank.new.chooseOne")}
          onPress={make}
        />
      </>
    )
  );
  const [made] = unsent;
  const empty = made
    ? {
        title: t("bank.new.made", made),
        text: t("bank.new.madeText"),
        action: { label: t("bank.new.open"), onPress: () => openFile(made) },
      }
    : { title: t("bank.new.nobody"), text: t(choice.hasLater ? "bank.new.nobodyYet" : "bank.new.nobodyText") };

  return (
    <ListScreen
      back
      title={t("bank.new.title")}
      subtitle={t("bank.new.subtitle")}
      query={{ ...choice.query, items: offered }}
      header={
        <>
          {unsent.map((file) => (
            <FileSummary key={file.id} file={file} onPress={() => openFile(file)} />
          ))}
          <PayingAccount />
          {choice.hasLater && <SwitchRow label={t("bank.new.early")} value={choice.early} onChange={choice.setEarly} />}
          {offered.length > maxPayeesInFile && <Note text={t("bank.new.limit", { maximum: maxPayeesInFile })} />}
          {offered.length > 1 && (
            <Button
              small
              variant="link"
              className="self-start"
              label={choice.full ? t("bank.new.none") : t("bank.new.all")}
              onPress={choice.toggleAll}
            />
          )}
        </>
      }
      renderItem={(line) => (
        <PayeeChoice line={line} checked={chosen.includes(line)} onPress={() => choice.toggle(line.id)} />
      )}
      empty={{ icon: Wallet, ...empty }}
      footer={footer}
    />
  );
}
