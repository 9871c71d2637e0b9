import EyeOff from "lucide-react-native/icons/eye-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { MenuSheet } from "../../../components/modals/menu-sheet";
import { RowGroup } from "../../../components/row-group";
import { SwitchRow } from "../../../components/switch-row";
import { useAppNavigation } from "../../../navigation/routes";
import { getImageTitle } from "../../report/domain/report-context";
import type { ExportRequest } from "../domain/export-request";

interface PixelReminderProps {
  request: ExportRequest;
  isDisabled: boolean;
}

interface PrivacyOptionsProps extends PixelReminderProps {
  nearMatchCount: number;
  onAnonymizedChange: (isAnonymized: boolean) => void;
}

function PixelReminder({ request, isDisabled }: PixelReminderProps): ReactElement | null {
  const { t } = useTranslation("export");
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = request.context.contents.images
    .filter(({ id }) => request.format !== "png" || id === request.picture.image.id)
    .map((image) => ({
      title: getImageTitle(image, request.context),
      description:
        image.redactions.length > 0 ? t("hiddenAreas", { count: image.redactions.length }) : undefined,
      onPress: () => navigation.navigate("Redaction", { imageId: image.id }),
    }));
  if (items[0] === undefined) return null;

  const chooseImage = items.length === 1 ? items[0].onPress : () => setIsMenuOpen(true);
  return (
    <>
      <Banner tone="primary" message={t("pixelReminder")}>
        <Button
          variant="link"
          icon={EyeOff}
          label={t("hideArea")}
          isDisabled={isDisabled}
          onPress={chooseImage}
        />
      </Banner>
      <MenuSheet
        title={t("hideArea")}
        items={items}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

export function PrivacyOptions({
  request,
  nearMatchCount,
  onAnonymizedChange,
  isDisabled,
}: PrivacyOptionsProps): ReactElement {
  const { t } = useTranslation("export");
  const { isAnonymized } = request.context;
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
      </RowGroup>
      {nearMatchCount > 0 && <Banner tone="warning" message={t("nearMatches", { count: nearMatchCount })} />}
      {isAnonymized ? (
        <PixelReminder request={request} isDisabled={isDisabled} />
      ) : (
        <Banner tone="warning" message={t("anonymize.off")} />
      )}
    </>
  );
}
