// Enumerations that will grow (tool, unit, kind, role, targetMode) are validated by zod, not by CHECK.
export const initialSchema: readonly string[] = [
  `CREATE TABLE cases (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 80),
    initials TEXT CHECK (length(initials) <= 4),
    age INTEGER CHECK (age BETWEEN 0 AND 120),
    sex TEXT NOT NULL CHECK (sex IN ('M', 'F', 'other', 'unknown')),
    side TEXT NOT NULL CHECK (side IN ('L', 'R', 'bilateral', 'NA')),
    region TEXT NOT NULL CHECK (region IN ('knee', 'hip', 'spine', 'upperLimb', 'footAnkle', 'other')),
    diagnosis TEXT,
    notes TEXT,
    status TEXT NOT NULL CHECK (status IN ('planning', 'operated', 'followUp', 'closed')),
    isSample INTEGER NOT NULL CHECK (isSample IN (0, 1)),
    searchText TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX casesByUpdate ON cases (updatedAt DESC, id, status, region, searchText)`,

  `CREATE TABLE images (
    id TEXT PRIMARY KEY,
    caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
    stage TEXT NOT NULL CHECK (stage IN ('preop', 'intraop', 'postop', 'followup')),
    filePath TEXT NOT NULL UNIQUE,
    thumbPath TEXT NOT NULL UNIQUE,
    widthPx INTEGER NOT NULL CHECK (widthPx BETWEEN 1 AND 4096),
    heightPx INTEGER NOT NULL CHECK (heightPx BETWEEN 1 AND 4096),
    pxPerMm REAL CHECK (pxPerMm > 0),
    calibration TEXT CHECK ((calibration IS NULL) = (pxPerMm IS NULL)),
    detectorPxPerMm REAL CHECK (detectorPxPerMm > 0),
    verticalOffsetDeg REAL NOT NULL,
    verticalLine TEXT,
    redactions TEXT NOT NULL,
    takenAt TEXT,
    caption TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX imagesByCase ON images (caseId, createdAt)`,

  `CREATE TABLE measurements (
    id TEXT PRIMARY KEY,
    imageId TEXT NOT NULL REFERENCES images (id) ON DELETE CASCADE,
    tool TEXT NOT NULL,
    points TEXT NOT NULL,
    "values" TEXT NOT NULL,
    unit TEXT NOT NULL,
    side TEXT CHECK (side IN ('L', 'R')),
    anteriorDirection TEXT CHECK (anteriorDirection IN ('left', 'right')),
    options TEXT NOT NULL,
    groupId TEXT,
    role TEXT NOT NULL,
    referenceId TEXT REFERENCES measurements (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    referenceValues TEXT,
    isHidden INTEGER NOT NULL CHECK (isHidden IN (0, 1)),
    note TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX measurementsByImage ON measurements (imageId, createdAt)`,
  `CREATE INDEX measurementsByReference ON measurements (referenceId)`,

  `CREATE TABLE annotations (
    id TEXT PRIMARY KEY,
    imageId TEXT NOT NULL REFERENCES images (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    geometry TEXT NOT NULL,
    text TEXT,
    color TEXT NOT NULL,
    width REAL NOT NULL CHECK (width > 0),
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX annotationsByImage ON annotations (imageId, createdAt)`,

  `CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
    sourceMeasurementId TEXT NOT NULL REFERENCES measurements (id) ON DELETE CASCADE,
    procedure TEXT NOT NULL CHECK (procedure IN ('HTO_open', 'HTO_close', 'DFO_open', 'DFO_close')),
    targetMode TEXT NOT NULL,
    targetValue REAL NOT NULL,
    hinge TEXT NOT NULL,
    cutStart TEXT NOT NULL,
    cutEnd TEXT NOT NULL,
    correctionDeg REAL NOT NULL CHECK (correctionDeg >= 0),
    wedgeMm REAL CHECK (wedgeMm >= 0),
    postHKA REAL NOT NULL,
    postMPTA REAL NOT NULL,
    postLDFA REAL NOT NULL,
    femoralLevel TEXT,
    options TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX plansByCase ON plans (caseId, createdAt)`,
  `CREATE INDEX plansByMeasurement ON plans (sourceMeasurementId)`,

  `CREATE TABLE findings (
    caseId TEXT PRIMARY KEY REFERENCES cases (id) ON DELETE CASCADE,
    procedureDate TEXT,
    text TEXT NOT NULL,
    implants TEXT
  ) STRICT`,

  `CREATE TABLE followUps (
    id TEXT PRIMARY KEY,
    caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    intervalLabel TEXT,
    outcome TEXT,
    romDeg INTEGER CHECK (romDeg BETWEEN 0 AND 180),
    pain INTEGER CHECK (pain BETWEEN 0 AND 10)
  ) STRICT`,
  `CREATE INDEX followUpsByCase ON followUps (caseId, date)`,

  `CREATE TABLE followUpImages (
    followUpId TEXT NOT NULL REFERENCES followUps (id) ON DELETE CASCADE,
    imageId TEXT NOT NULL REFERENCES images (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    PRIMARY KEY (followUpId, imageId)
  ) STRICT`,
  `CREATE INDEX followUpImagesByImage ON followUpImages (imageId)`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    precision INTEGER NOT NULL CHECK (precision IN (0, 1)),
    stylusOnly INTEGER NOT NULL CHECK (stylusOnly IN (0, 1)),
    language TEXT NOT NULL,
    lastBackupAt TEXT
  ) STRICT`,

  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    caseId TEXT REFERENCES cases (id) ON DELETE CASCADE,
    imageId TEXT REFERENCES images (id) ON DELETE CASCADE,
    content TEXT NOT NULL
  ) STRICT`,
  // A draft names the record that it edits in its id or its content. A trigger also follows cascading deletes.
  ...["measurements", "plans", "followUps"].map(
    (tableName) => `CREATE TRIGGER ${tableName}DraftDeletion AFTER DELETE ON ${tableName} BEGIN
      DELETE FROM drafts WHERE instr(id, old.id) OR instr(content, old.id);
    END`,
  ),
];
