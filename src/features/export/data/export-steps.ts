import { throwIfAborted } from "../../../core/abort";
import type { AppServices } from "../../../core/services/app-services";
import type { CaptureTarget } from "../../../core/services/export-services";
import { stageCase } from "../../archive/data/stage-case";
import { getImageEntryStem } from "../../archive/domain/case-document";
import type { CaseImage } from "../../images/domain/case-image";
import { buildReport } from "../../report/domain/build-report";
import { createFigureScaler } from "../../report/domain/figure-scale";
import { buildReportHtml } from "../../report/domain/html/build-report-html";
import { listFigures, type Figure } from "../../report/domain/report";
import type { ReportContext } from "../../report/domain/report-context";
import { buildAnnotatedScene, buildMaskedScene, createFullSizeFigure } from "../../report/domain/scenes";
import { REPORT_ENTRY_NAME, type ExportRequest } from "../domain/export-request";
import { verifyCapture } from "./verify-capture";

export interface ExportEnvironment extends Pick<
  AppServices,
  "fileStore" | "viewCapture" | "pdfRenderer" | "archiver" | "shareSheet"
> {
  captureFigure(figure: Figure, target: CaptureTarget): Promise<void>;
  signal: AbortSignal;
}

export interface ExportStep {
  phase: "pictures" | "report" | "archive";
  runStep(environment: ExportEnvironment): Promise<void>;
}

/** Store paths. `workDirectory` holds intermediate files. */
interface ExportPaths {
  workDirectory: string;
  outputPath: string;
}

/** `scale` is in pixels per unit of the figure's size. */
type Encoding = Pick<CaptureTarget, "format" | "quality"> & { scale: number };

const PNG_ENCODING: Encoding = { format: "png", quality: 1, scale: 1 };
const ARCHIVE_ENCODING: Encoding = { format: "jpg", quality: 0.92, scale: 1 };
const REPORT_QUALITY = 0.8;

function createCaptureStep(figure: Figure, path: string, { scale, ...encoding }: Encoding): ExportStep {
  const size = { width: Math.round(figure.width * scale), height: Math.round(figure.height * scale) };
  const target = { path, size, ...encoding };
  return {
    phase: "pictures",
    async runStep({ captureFigure, viewCapture }) {
      await captureFigure(figure, target);
      await verifyCapture(viewCapture, figure.scene, target);
    },
  };
}

function listReportSteps(context: ReportContext, { workDirectory, outputPath }: ExportPaths): ExportStep[] {
  const report = buildReport(context);
  const figures = listFigures(report);
  const figurePaths = new Map(
    figures.map((figure, index) => [figure, `${workDirectory}/figure-${index}.jpg`]),
  );
  const getScale = createFigureScaler(figures);
  return [
    ...[...figurePaths].map(([figure, path]) =>
      createCaptureStep(figure, path, { format: "jpg", quality: REPORT_QUALITY, scale: getScale(figure) }),
    ),
    {
      phase: "report",
      runStep: ({ pdfRenderer }) => pdfRenderer.renderPdf(buildReportHtml(report, figurePaths), outputPath),
    },
  ];
}

function listArchiveSteps(context: ReportContext, { workDirectory, outputPath }: ExportPaths): ExportStep[] {
  const stagingDirectory = `${workDirectory}/staging`;
  const hasMasks = (image: CaseImage): boolean => Boolean(buildMaskedScene(image, context).masks?.length);
  const getOriginalPath = (image: CaseImage): string =>
    hasMasks(image) ? `${workDirectory}/${image.id}.jpg` : image.filePath;

  const maskingSteps = context.contents.images.filter(hasMasks).map((image) => {
    const figure = createFullSizeFigure(buildMaskedScene(image, context));
    return createCaptureStep(figure, getOriginalPath(image), ARCHIVE_ENCODING);
  });
  const annotationSteps = context.contents.images.map((image, index) => {
    const figure = createFullSizeFigure(buildAnnotatedScene(image, context));
    const path = `${stagingDirectory}/${getImageEntryStem(image, index)}-annotated.jpg`;
    return createCaptureStep(figure, path, ARCHIVE_ENCODING);
  });
  const reportSteps = listReportSteps(context, {
    workDirectory,
    outputPath: `${stagingDirectory}/${REPORT_ENTRY_NAME}`,
  });

  async function writeArchive({ fileStore, archiver, signal }: ExportEnvironment): Promise<void> {
    await stageCase(fileStore, context.contents, stagingDirectory, async (image, destinationPath) => {
      throwIfAborted(signal);
      await fileStore.copyFile(getOriginalPath(image), destinationPath);
    });
    await archiver.createArchive(stagingDirectory, outputPath, signal);
  }

  // The captures separate the PDF from the ZIP, so that the garbage of the two does not add up.
  return [...reportSteps, ...maskingSteps, ...annotationSteps, { phase: "archive", runStep: writeArchive }];
}

/** Returns the steps that, run in order, write `request` to `paths.outputPath`. Each handles one picture or file. */
export function listExportSteps(request: ExportRequest, paths: ExportPaths): ExportStep[] {
  switch (request.format) {
    case "png":
      return [createCaptureStep(request.picture.figure, paths.outputPath, PNG_ENCODING)];
    case "pdf":
      return listReportSteps(request.context, paths);
    case "zip":
      return listArchiveSteps(request.context, paths);
  }
}
