/**
 * Renders the synthetic radiographs of the sample case, and writes their known landmarks.
 * Run it from the project root. The noise is seeded, so every run gives the same pixels.
 */
import { writeFile } from "node:fs/promises";
import sharp from "sharp";
import { rotateVector } from "../../src/core/geometry/angle";
import { addVectors, type Point } from "../../src/core/geometry/point";
import { THUMBNAIL_EDGE_PX } from "../../src/features/images/domain/case-image";
import type { SampleManifest, SampleRadiograph } from "../../src/features/sample-case/domain/sample-manifest";
import { THIGH_BONES } from "./anatomy/femur";
import { buildImplant } from "./anatomy/implant";
import { ANKLE, CUT_END, FEMORAL_LANDMARKS, HINGE, PLATEAU_LANDMARKS } from "./anatomy/landmarks";
import { FIBULA_AND_FOOT, TIBIA } from "./anatomy/lower-leg";
import { PELVIC_BONES } from "./anatomy/pelvis";
import { poseAnatomy, poseDistalPoint, poseProximalPoint, type AnatomyLayers, type Pose } from "./pose";
import { convertToImagePoint, HEIGHT_PX, sumLayers, WIDTH_PX } from "./projection/layer";
import { projectBone } from "./projection/project-bone";
import { projectBall, projectImplant, projectLeadText } from "./projection/project-metal";
import { projectSoftTissue } from "./projection/project-soft-tissue";
import { simulateDetector } from "./simulate-detector";

interface Exposure {
  name: string;
  pose: Pose;
  ballCenter: Point;
  noiseStreamId: number;
}

const MANIFEST_PATH = "src/features/sample-case/domain/sample-manifest.generated.json";
const BALL_DIAMETER_MM = 25;
const JPEG_QUALITY = 92;

const PREOP_EXPOSURE: Exposure = {
  name: "preop",
  pose: { correctionDeg: 0, adductionDeg: 0 },
  ballCenter: { x: -75, y: -82 },
  noiseStreamId: 1,
};

/** The wedge is about 1° smaller than planned, as is common after surgery. */
const POSTOP_EXPOSURE: Exposure = {
  name: "postop",
  pose: { correctionDeg: 10.6, adductionDeg: 2.6 },
  ballCenter: { x: -58, y: -70 },
  noiseStreamId: 2,
};

function convertToManifestPoint(point: Point): Point {
  const { x, y } = convertToImagePoint(point);
  return { x: Number(x.toFixed(2)), y: Number(y.toFixed(2)) };
}

function describeRadiograph({ name, pose, ballCenter }: Exposure): SampleRadiograph {
  const proximalPoints = Object.entries({ ...FEMORAL_LANDMARKS, ...PLATEAU_LANDMARKS }).map(
    ([key, point]) => ({
      key,
      ...convertToManifestPoint(poseProximalPoint(point, pose)),
    }),
  );
  return {
    assetPath: `sample/${name}.jpg`,
    thumbnailAssetPath: `sample/${name}-thumbnail.jpg`,
    widthPx: WIDTH_PX,
    heightPx: HEIGHT_PX,
    ballDiameterMm: BALL_DIAMETER_MM,
    ballRimPoints: [0, 120, 240].map((angleDeg) =>
      convertToManifestPoint(
        addVectors(ballCenter, rotateVector({ x: 0, y: -BALL_DIAMETER_MM / 2 }, angleDeg)),
      ),
    ),
    landmarks: [
      ...proximalPoints,
      { key: "ankleCenter", ...convertToManifestPoint(poseDistalPoint(ANKLE.origin, pose)) },
    ],
  };
}

async function writeRadiograph(anatomy: AnatomyLayers, exposure: Exposure): Promise<SampleRadiograph> {
  const { pose, ballCenter, noiseStreamId } = exposure;
  const attenuations = sumLayers([
    poseAnatomy(anatomy, pose),
    ...(pose.correctionDeg > 0 ? [projectImplant(buildImplant(pose))] : []),
    projectBall(ballCenter, BALL_DIAMETER_MM / 2),
    await projectLeadText("R", { x: -120, y: -535 }, 28),
    await projectLeadText("SYNTHETIC\nNOT A PATIENT", { x: -126, y: 400 }, 8),
  ]);
  const radiograph = describeRadiograph(exposure);
  const imagePath = `assets/${radiograph.assetPath}`;
  await simulateDetector(attenuations, noiseStreamId).jpeg({ quality: JPEG_QUALITY }).toFile(imagePath);
  await sharp(imagePath)
    .resize({ height: THUMBNAIL_EDGE_PX })
    .jpeg({ quality: JPEG_QUALITY })
    .toFile(`assets/${radiograph.thumbnailAssetPath}`);
  return radiograph;
}

async function writeSampleRadiographs(): Promise<void> {
  const anatomy: AnatomyLayers = {
    pelvis: sumLayers(PELVIC_BONES.map(projectBone)),
    thigh: sumLayers(THIGH_BONES.map(projectBone)),
    tibia: projectBone(TIBIA),
    fibulaAndFoot: sumLayers(FIBULA_AND_FOOT.map(projectBone)),
    softTissue: projectSoftTissue(),
  };
  const manifest: SampleManifest = {
    preop: await writeRadiograph(anatomy, PREOP_EXPOSURE),
    postop: await writeRadiograph(anatomy, POSTOP_EXPOSURE),
    cut: { hinge: convertToManifestPoint(HINGE), cutEnd: convertToManifestPoint(CUT_END) },
  };
  await writeFile(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
}

void writeSampleRadiographs();
