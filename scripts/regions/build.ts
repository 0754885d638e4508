import path from 'node:path';

import { buildRegionAsset } from './buildRegionAsset';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/regions');

void runCommand('regions:build', (inputDirectory) => {
  const { townCount, regionCount, landPointCount } = buildRegionAsset({
    inputDirectory,
    outputDirectory: OUTPUT_DIRECTORY,
  });
  console.log(`Wrote ${townCount} towns, ${regionCount} regions and ${landPointCount} land points.`);
});
