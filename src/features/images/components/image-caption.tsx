import type { ReactElement } from "react";
import { AppText } from "../../../components/app-text";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import type { CaseImage } from "../domain/case-image";

/** The date and the caption under a thumbnail. */
export function ImageCaption({ image }: { image: CaseImage }): ReactElement {
  const { formatDate } = useFormatter();
  return (
    <>
      {image.takenAt !== null && (
        <AppText variant="smallStrong" color="textSecondary">
          {formatDate(image.takenAt)}
        </AppText>
      )}
      {image.caption !== null && (
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {image.caption}
        </AppText>
      )}
    </>
  );
}
