/**
 * Moves each project's demand columns into one row of `demands`, which takes the project's id. Schema 1 gave a crop
 * demand in a fixed design month even outside `irrigationMonths`, so that month joins `activeMonths`.
 * `activeMonths`, `equipment`, `wellGeometry`, `wiring` and `quote` hold JSON.
 */
export const MIGRATE_TO_SCHEMA_2 = `
  CREATE TABLE demands (
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    demandIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    demandMethod TEXT NOT NULL,
    activeMonths TEXT NOT NULL,
    directVolumeM3 REAL,
    hasHeatAllowance INTEGER,
    cropType TEXT,
    cropKc REAL,
    cropAreaHa REAL,
    irrigationMethod TEXT,
    personCount INTEGER,
    litresPerPerson REAL,
    PRIMARY KEY (projectId, demandIndex)
  ) STRICT;

  INSERT INTO demands (
    projectId, demandIndex, id, demandMethod, directVolumeM3, hasHeatAllowance,
    cropType, cropKc, cropAreaHa, irrigationMethod, activeMonths
  )
  SELECT
    id, 0, id, demandMethod, directVolumeM3, CASE demandMethod WHEN 'livestock' THEN 0 END,
    cropType, cropKc, cropAreaHa, irrigationMethod,
    CASE WHEN json_valid(irrigationMonths) THEN (
      SELECT json_group_array(month.value)
      FROM json_each('[1,2,3,4,5,6,7,8,9,10,11,12]') AS month
      WHERE demandMethod <> 'crop'
        OR month.value = designMonth
        OR month.value IN (SELECT value FROM json_each(irrigationMonths))
    ) ELSE irrigationMonths END
  FROM projects;

  ALTER TABLE livestockLines ADD COLUMN demandIndex INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE projects DROP COLUMN demandMethod;
  ALTER TABLE projects DROP COLUMN directVolumeM3;
  ALTER TABLE projects DROP COLUMN cropType;
  ALTER TABLE projects DROP COLUMN cropKc;
  ALTER TABLE projects DROP COLUMN cropAreaHa;
  ALTER TABLE projects DROP COLUMN irrigationMethod;
  ALTER TABLE projects DROP COLUMN irrigationMonths;

  ALTER TABLE projects ADD COLUMN outletType TEXT NOT NULL DEFAULT 'tank';
  ALTER TABLE projects ADD COLUMN wellGeometry TEXT;
  ALTER TABLE projects ADD COLUMN isPipeRecommended INTEGER;
  ALTER TABLE projects ADD COLUMN wiring TEXT;
  ALTER TABLE projects ADD COLUMN quote TEXT;
  ALTER TABLE projects ADD COLUMN equipment TEXT NOT NULL
    DEFAULT '{"pumpFlowM3h":null,"pumpClass":null,"panelCount":null,"tiltDeg":null,"tankVolumeM3":null}';

  UPDATE results SET result = json_set(result, '$.installationPlan.shortageDaysPerYear', NULL)
  WHERE CASE WHEN json_valid(result) THEN json_type(result, '$.installationPlan') = 'object' END;
`;
