import { downloadPowerTables, type DownloadProgress } from './downloadPowerTables';
import { runCommand } from './runCommand';

const POWER_BASE_URL = 'https://power.larc.nasa.gov';

function logProgress({ fileName, completedCount, cellCount }: DownloadProgress): void {
  console.log(`${fileName}: ${completedCount} of ${cellCount} cells`);
}

void runCommand('regions:download', (inputDirectory) =>
  downloadPowerTables({ inputDirectory, baseUrl: POWER_BASE_URL, onProgress: logProgress }),
);
