export const CREATE_SCHEMA_1 = `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    countryCode TEXT NOT NULL,
    regionId TEXT NOT NULL,
    region TEXT NOT NULL, -- JSON: RegionSnapshot
    designMonthMode TEXT NOT NULL,
    designMonth INTEGER,
    demandMethod TEXT NOT NULL,
    directVolumeM3 REAL,
    cropType TEXT,
    cropKc REAL,
    cropAreaHa REAL,
    irrigationMethod TEXT,
    irrigationMonths TEXT NOT NULL, -- JSON: month numbers
    sourceType TEXT NOT NULL,
    staticHeadM REAL NOT NULL,
    pipeLengthM REAL NOT NULL,
    pipeDiameterMm REAL NOT NULL,
    pipeMaterial TEXT NOT NULL,
    pipeSizeId TEXT,
    minorLossPct REAL NOT NULL,
    efficiency REAL NOT NULL,
    derate REAL NOT NULL,
    drawdownM REAL NOT NULL,
    outletHeadM REAL NOT NULL,
    wellYieldM3h REAL,
    panelWp REAL NOT NULL,
    storageDays REAL NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE INDEX projectsByUpdatedAt ON projects (updatedAt);

  CREATE TABLE livestockLines (
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    lineIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    animalType TEXT NOT NULL,
    headCount INTEGER NOT NULL,
    litresPerHead REAL NOT NULL,
    PRIMARY KEY (projectId, lineIndex)
  ) STRICT;

  CREATE TABLE results (
    projectId TEXT PRIMARY KEY REFERENCES projects (id) ON DELETE CASCADE,
    result TEXT NOT NULL -- JSON: SizingResult
  ) STRICT;
`;
