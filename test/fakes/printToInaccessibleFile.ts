import type { FilePrintOptions, FilePrintResult } from 'expo-print';

/** A fake `printToFileAsync` whose PDF content is `html`. As in Expo Go on Android, the app cannot open its `uri`. */
export async function printToInaccessibleFile({
  html = '',
  base64,
}: FilePrintOptions = {}): Promise<FilePrintResult> {
  return {
    uri: 'file:///expo-go/cache/Print/printed.pdf',
    numberOfPages: 2,
    base64: base64 ? Buffer.from(html).toString('base64') : undefined,
  };
}
