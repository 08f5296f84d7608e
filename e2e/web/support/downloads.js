import { readFile } from 'node:fs/promises';

/** Returns the `fileName` and `text` of the download that `startDownload()` causes in `page`. */
export async function captureDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}
