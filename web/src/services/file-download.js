import { MINUTE_MS } from '@dutytap/domain/time';

// Safari reads the URL some time after the click.
const OBJECT_URL_LIFETIME_MS = MINUTE_MS;

export function saveFile(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
