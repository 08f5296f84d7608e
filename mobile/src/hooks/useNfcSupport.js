import { useQuery } from '@tanstack/react-query';
import { useRuntime } from './useRuntime';

/** Returns whether the phone has an NFC reader, or undefined until that is known. */
export function useNfcSupport() {
  const { nfcReader } = useRuntime();
  return useQuery({ queryKey: ['nfc-support'], queryFn: () => nfcReader.isSupported() }).data;
}
