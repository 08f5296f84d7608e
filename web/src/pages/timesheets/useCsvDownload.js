import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { MINUTE_MS } from '@dutytap/domain/time';
import { useMember } from '../../hooks/useMember';
import { saveFile } from '../../services/file-download';

const DOWNLOAD_TIMEOUT_MS = 15 * MINUTE_MS;

/** A mutation of `{ path, params, fileName }` that saves the file only when it is complete. Unmounting aborts it. */
export function useCsvDownload(options) {
  const { api } = useMember();
  const abortControllerRef = useRef(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function downloadFile({ path, params, fileName }) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const blob = await api.get(path, params, { responseType: 'blob', timeout: DOWNLOAD_TIMEOUT_MS, signal });
    saveFile(blob, fileName);
  }

  return useMutation({ mutationFn: downloadFile, ...options });
}
