import FileText from "lucide-react-native/icons/file-text";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FetchedAt } from "@/components/earnings/fetched-at";
import { StatementCard } from "@/components/earnings/statement-card";
import { Stepper } from "@/components/earnings/stepper";
import { ListScreen } from "@/components/ui/list-screen";
import { useStatements, useToday } from "@/hooks/earnings";
import { yearOf } from "@/shared/rules/months";

export default function StatementsScreen(): ReactElement {
  const { t } = useTranslation();
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const query = useStatements(year);
  const items = query.data?.months.map((statement) => ({ ...statement, id: statement.month })) ?? [];
  return (
    <ListScreen
      back
      title={t("earnings.statements.title")}
      subtitle={t("earnings.statements.subtitle")}
      query={{ ...query, items }}
      header={
        <>
          <Stepper
            unit="year"
            label={String(year)}
            isFirst={year <= (query.data?.firstYear ?? year)}
            isLast={year >= thisYear}
            onStep={(direction) => setYear(year + direction)}
          />
          <FetchedAt query={query} />
        </>
      }
      renderItem={(statement) => <StatementCard statement={statement} />}
      empty={{
        icon: FileText,
        title: t("earnings.statements.empty", { year }),
        text: t("earnings.statements.emptyText"),
      }}
    />
  );
}
