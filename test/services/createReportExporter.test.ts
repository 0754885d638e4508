import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createReportExporter } from '@/services/device/createReportExporter';
import type { Report } from '@/services/ReportExporter';
import { printToInaccessibleFile } from '@/test/fakes/printToInaccessibleFile';

// expo-file-system needs no mock here: jest-expo backs it with an in-memory file system.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const printMock = jest.mocked(printToFileAsync);
const shareMock = jest.mocked(shareAsync);
const writeSpy = jest.spyOn(File.prototype, 'write');

const REPORT: Report = {
  fileName: 'SolarPump_Well-A_2026-03-14.pdf',
  html: '<p>Well A</p>',
  paperSize: 'A4',
};

const exporter = createReportExporter();

function getReportFile() {
  return new File(Paths.cache, 'reports', REPORT.fileName);
}

beforeEach(() => {
  Paths.cache.list().forEach((entry) => entry.delete());
  shareMock.mockReset();
  printMock.mockReset().mockImplementation(printToInaccessibleFile);
});

describe('listFileNames', () => {
  it('returns an empty list before the first export', async () => {
    expect(await exporter.listFileNames()).toEqual([]);
  });

  it('returns the name of each exported report', async () => {
    await exporter.exportReport({ ...REPORT, fileName: 'first.pdf' });
    await exporter.exportReport({ ...REPORT, fileName: 'second.pdf' });

    expect(await exporter.listFileNames()).toEqual(['first.pdf', 'second.pdf']);
  });
});

describe('exportReport', () => {
  it.each([
    { paperSize: 'A4', width: 595, height: 842 },
    { paperSize: 'letter', width: 612, height: 792 },
  ] as const)('prints $paperSize at $width by $height points', async ({ paperSize, width, height }) => {
    await exporter.exportReport({ ...REPORT, paperSize });

    expect(printMock).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
  });

  it('passes the margins option that iOS reads', async () => {
    await exporter.exportReport(REPORT);

    const margins = { top: 36, right: 36, bottom: 36, left: 36 };
    expect(printMock).toHaveBeenCalledWith(expect.objectContaining({ margins }));
  });

  it('passes the textZoom option that Android reads', async () => {
    await exporter.exportReport(REPORT);

    expect(printMock).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
  });

  it('writes the printed content to fileName in the cache, without access to the printed file', async () => {
    await exporter.exportReport(REPORT);

    expect(await getReportFile().text()).toBe(REPORT.html);
  });

  it('shares the saved file as a PDF', async () => {
    await exporter.exportReport(REPORT);

    expect(shareMock).toHaveBeenCalledWith(getReportFile().uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('writes the file before sharing', async () => {
    let didFileExistWhenShared = false;
    shareMock.mockImplementation(async (uri) => {
      didFileExistWhenShared = new File(uri).exists;
    });

    await exporter.exportReport(REPORT);

    expect(didFileExistWhenShared).toBe(true);
  });

  it('saves no file when printing fails', async () => {
    printMock.mockRejectedValueOnce(new Error('print failed'));

    await expect(exporter.exportReport(REPORT)).rejects.toThrow('print failed');

    expect(await exporter.listFileNames()).toEqual([]);
  });

  it('shares nothing when the write fails', async () => {
    writeSpy.mockImplementationOnce(() => {
      throw new Error('write failed');
    });

    await expect(exporter.exportReport(REPORT)).rejects.toThrow('write failed');

    expect(shareMock).not.toHaveBeenCalled();
  });

  it('keeps the file when sharing fails', async () => {
    shareMock.mockRejectedValueOnce(new Error('share failed'));

    await expect(exporter.exportReport(REPORT)).rejects.toThrow('share failed');

    expect(await exporter.listFileNames()).toEqual([REPORT.fileName]);
  });
});
