import annotation from "./annotation.json";
import archive from "./archive.json";
import calibration from "./calibration.json";
import canvas from "./canvas.json";
import caseDetail from "./case-detail.json";
import cases from "./cases.json";
import common from "./common.json";
import comparison from "./comparison.json";
import exportScreen from "./export.json";
import followUps from "./follow-ups.json";
import images from "./images.json";
import measurement from "./measurement.json";
import osteotomy from "./osteotomy.json";
import recovery from "./recovery.json";
import report from "./report.json";
import sample from "./sample.json";
import settings from "./settings.json";
import tools from "./tools.json";
import workspace from "./workspace.json";

export default {
  annotation,
  archive,
  calibration,
  canvas,
  caseDetail,
  cases,
  common,
  comparison,
  export: exportScreen,
  followUps,
  images,
  measurement,
  osteotomy,
  recovery,
  report,
  sample,
  settings,
  tools,
  workspace,
};
