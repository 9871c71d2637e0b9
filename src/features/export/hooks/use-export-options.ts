import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { useToday } from "../../../hooks/use-today";
import type { CaseContents } from "../../report/domain/case-contents";
import { createReportContext } from "../../report/domain/report-context";
import {
  listPictureOptions,
  type ExportFormat,
  type ExportRequest,
  type PictureOption,
} from "../domain/export-request";

export interface ExportOptions {
  request: ExportRequest;
  pictures: PictureOption[];
  setFormat: (format: ExportFormat) => void;
  setPictureId: (id: string) => void;
  setIsAnonymized: (isAnonymized: boolean) => void;
}

/** `initialPictureId` is the id of the image or plan from which the user opened the screen. */
export function useExportOptions(
  storedContents: CaseContents,
  initialPictureId: string | undefined,
): ExportOptions {
  const { i18n } = useTranslation();
  const formatter = useFormatter();
  const exportDate = useToday();
  const [format, setFormat] = useState<ExportFormat>(initialPictureId === undefined ? "pdf" : "png");
  const [pictureId, setPictureId] = useState(initialPictureId);
  const [isAnonymized, setIsAnonymized] = useState(true);

  const context = useMemo(
    () => createReportContext(storedContents, { i18n, formatter, isAnonymized, exportDate }),
    [storedContents, i18n, formatter, isAnonymized, exportDate],
  );
  const pictures = useMemo(() => listPictureOptions(context), [context]);
  const request = useMemo((): ExportRequest => {
    if (format !== "png") return { format, context };
    const picture = pictures.find(({ id }) => id === pictureId) ?? pictures[0];
    return picture ? { format, context, picture } : { format: "pdf", context };
  }, [format, context, pictures, pictureId]);

  return { request, pictures, setFormat, setPictureId, setIsAnonymized };
}
