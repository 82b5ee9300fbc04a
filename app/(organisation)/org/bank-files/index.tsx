import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FileSummary } from "@/components/bank-files/file-summary";
import { PayingAccount } from "@/components/bank-files/paying-account";
import { Button } from "@/components/ui/button";
import { ListScreen } from "@/components/ui/list-screen";
import { useBankFiles, useNeedsBankDetails } from "@/hooks/bank-files";
import { refreshTopics } from "@/hooks/requests";

export default function BankFilesScreen(): ReactElement {
  const { t } = useTranslation();
  const files = useBankFiles();
  const needsDetails = useNeedsBankDetails();
  return (
    <ListScreen
      back
      title={t("bank.title")}
      subtitle={t("bank.subtitle")}
      query={files}
      onRefresh={() => refreshTopics(["payouts"])}
      header={<PayingAccount />}
      renderItem={(file) => <FileSummary file={file} onPress={() => router.push(`/org/bank-files/${file.id}`)} />}
      empty={{ icon: FileText, title: t("bank.empty.title"), text: t("bank.empty.text") }}
      footer={
        needsDetails ? (
          <Button label={t("bank.details.enter")} onPress={() => router.push("/org/bank-details")} />
        ) : (
          <>
            <Button icon={Plus} label={t("bank.new.title")} onPress={() => router.push("/org/bank-files/new")} />
            {files.items.length > 0 && (
              <Button
                icon={Upload}
                variant="secondary"
                label={t("bank.return.title")}
                onPress={() => router.push("/org/bank-files/return")}
              />
            )}
          </>
        )
      }
    />
  );
}
