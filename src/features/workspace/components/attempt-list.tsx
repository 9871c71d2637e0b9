import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/badge";
import { IconButton } from "../../../components/icon-button";
import { RowGroup } from "../../../components/row-group";
import { Section } from "../../../components/section";
import { convertToCalendarDate } from "../../../core/i18n/calendar-date";
import { joinDetails } from "../../../core/i18n/join-details";
import type { Measurement } from "../../measurement/domain/measurement";
import { getAttemptNumber } from "../domain/image-records";
import { describeLeadingValue } from "../domain/workspace-text";
import { useStoredValueContext } from "../hooks/use-workspace";
import { LayerRow } from "./layer-row";

interface AttemptListProps {
  /** Oldest first, with every attempt of each reference. */
  attempts: readonly Measurement[];
  onOpen: (attempt: Measurement) => void;
  onDelete: (attempt: Measurement) => void;
}

export function AttemptList({ attempts, onOpen, onDelete }: AttemptListProps): ReactElement | null {
  const { t } = useTranslation(["workspace", "measurement"]);
  const context = useStoredValueContext();
  if (attempts.length === 0) return null;
  return (
    <Section title={t("practice.attempts")}>
      <RowGroup>
        {attempts.map((attempt) => {
          const name = t("practice.attempt", { number: getAttemptNumber(attempts, attempt) });
          const date = context.formatter.formatDate(convertToCalendarDate(new Date(attempt.createdAt)));
          return (
            <LayerRow
              key={attempt.id}
              title={name}
              description={joinDetails([describeLeadingValue(attempt, context), date])}
              trailing={<Badge tone="neutral" label={t("measurement:roles.practice")} />}
              onPress={() => onOpen(attempt)}
            >
              <IconButton
                icon={Trash}
                color="textSecondary"
                label={t("layers.delete", { name })}
                onPress={() => onDelete(attempt)}
              />
            </LayerRow>
          );
        })}
      </RowGroup>
    </Section>
  );
}
