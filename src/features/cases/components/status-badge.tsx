import Archive from "lucide-react-native/icons/archive";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Check from "lucide-react-native/icons/check";
import DraftingCompass from "lucide-react-native/icons/drafting-compass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/badge";
import type { IconComponent } from "../../../components/icon";
import type { Tone } from "../../../components/tone";
import type { CaseStatus } from "../domain/case";

const STATUS_APPEARANCES: Record<CaseStatus, { tone: Tone; icon: IconComponent }> = {
  planning: { tone: "primary", icon: DraftingCompass },
  operated: { tone: "success", icon: Check },
  followUp: { tone: "followUp", icon: CalendarClock },
  closed: { tone: "neutral", icon: Archive },
};

export function StatusBadge({ status }: { status: CaseStatus }): ReactElement {
  const { t } = useTranslation("cases");
  return <Badge label={t(`statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
