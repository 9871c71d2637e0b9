import EyeOff from "lucide-react-native/icons/eye-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import { ListRow } from "../../../components/list-row";
import { MenuSheet } from "../../../components/modals/menu-sheet";
import { RowGroup } from "../../../components/row-group";
import { SwitchRow } from "../../../components/switch-row";
import { useAppNavigation } from "../../../navigation/routes";
import { getImageTitle } from "../../report/domain/report-context";
import type { ExportRequest } from "../domain/export-request";

const MAX_EXAMPLE_COUNT = 5;

function NearMatchWarning({ nearMatches }: { nearMatches: readonly string[] }): ReactElement {
  const { t } = useTranslation("export");
  const quotations = nearMatches.slice(0, MAX_EXAMPLE_COUNT).map((text) => t("quotation", { text }));
  const examples = quotations.join(", ") + (nearMatches.length > MAX_EXAMPLE_COUNT ? ", …" : "");
  return <Banner tone="warning" message={t("nearMatches", { count: nearMatches.length, examples })} />;
}

interface PrivacyOptionsProps {
  request: ExportRequest;
  nearMatches: readonly string[];
  onAnonymizedChange: (isAnonymized: boolean) => void;
  isDisabled: boolean;
}

export function PrivacyOptions({
  request,
  nearMatches,
  onAnonymizedChange,
  isDisabled,
}: PrivacyOptionsProps): ReactElement {
  const { t } = useTranslation("export");
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { contents, isAnonymized } = request.context;
  const imageItems = (request.format === "png" ? [request.picture.image] : contents.images).map((image) => ({
    title: getImageTitle(image, request.context),
    description:
      image.redactions.length > 0 ? t("hiddenAreas", { count: image.redactions.length }) : undefined,
    onPress: () => navigation.navigate("Redaction", { imageId: image.id }),
  }));

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={ShieldCheck}
          title={t("anonymize.title")}
          description={t("anonymize.description")}
          isOn={isAnonymized}
          isDisabled={isDisabled}
          onChange={onAnonymizedChange}
        />
        {isAnonymized && imageItems[0] && (
          <ListRow
            icon={EyeOff}
            title={t("hideArea")}
            description={t("pixelReminder")}
            isDisabled={isDisabled}
            onPress={imageItems.length === 1 ? imageItems[0].onPress : () => setIsMenuOpen(true)}
          />
        )}
      </RowGroup>
      {!isAnonymized && <Banner tone="warning" message={t("anonymize.off")} />}
      {nearMatches.length > 0 && <NearMatchWarning nearMatches={nearMatches} />}
      <MenuSheet
        title={t("hideArea")}
        items={imageItems}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
