import { hasErrorCode, type ExportGroupDataInput, type ExportPage } from '@tallystar/domain';
import type { Services } from '../../../services/Services';
import type { ShareableFile } from '../../../services/share/ShareService';

type ExportServices = Pick<Services, 'commands' | 'share'>;

interface ExportOptions {
  signal: AbortSignal;
  onProgress(rowCount: number): void;
}

const MAX_PAGE_ATTEMPTS = 3;
const HEADER_LINE_COUNT = 1;

/** A quoted field can contain line breaks. */
function countCsvLines(csv: string): number {
  return csv.replace(/"[^"]*"/g, '').split('\n').length - 1;
}

/**
 * Only reads, so it bypasses the outbox, which would store each page on the device. One timeout
 * does not end an export of many pages.
 */
async function fetchPage(
  { commands }: ExportServices,
  input: ExportGroupDataInput,
): Promise<ExportPage> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await commands.runCommand('exportGroupData', input);
    } catch (error) {
      if (!hasErrorCode(error, 'TIMEOUT') || attempt === MAX_PAGE_ATTEMPTS) {
        throw error;
      }
    }
  }
}

/**
 * Holds one page in memory at a time. Resolves to null once `signal` is aborted, and then writes
 * nothing more, since a later export may be using the same file name.
 */
export async function writeExportFile(
  services: ExportServices,
  input: ExportGroupDataInput,
  { signal, onProgress }: ExportOptions,
): Promise<{ file: ShareableFile; rowCount: number } | null> {
  let page = await fetchPage(services, input);
  let file: ShareableFile | undefined;
  let rowCount = -HEADER_LINE_COUNT;
  while (!signal.aborted) {
    file ??= await services.share.createFile(page.fileName, 'text/csv');
    await file.appendText(page.csv);
    rowCount += countCsvLines(page.csv);
    onProgress(rowCount);
    if (page.nextCursor === null) {
      return { file, rowCount };
    }
    page = await fetchPage(services, { ...input, cursor: page.nextCursor });
  }
  return null;
}
