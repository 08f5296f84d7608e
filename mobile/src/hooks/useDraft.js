import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useMember } from './useMember';
import { useRuntime } from './useRuntime';

function useDraftKey(draftName) {
  const { userId, companyId } = useMember();
  return `draft/${userId}/${companyId}/${draftName}`;
}

/**
 * Restores the values of `form` from the draft `draftName` and stores each change, because Android can end
 * the app while the camera is open. Render the fields only when `isRestored`.
 */
export function useFormDraft(draftName, { getValues, reset, subscribe }, emptyValues) {
  const { keyValueStorage, runInBackground } = useRuntime();
  const draftKey = useDraftKey(draftName);
  const [isRestored, setIsRestored] = useState(false);
  const [hasContent, setHasContent] = useState(false);

  useEffect(() => {
    async function restoreDraft() {
      const values = await keyValueStorage.getValue(draftKey);
      if (values) {
        reset(values, { keepDefaultValues: true });
      }
    }
    function saveDraft({ values }) {
      const isEmpty = Object.keys(emptyValues).every(
        (name) => JSON.stringify(values[name]) === JSON.stringify(emptyValues[name]),
      );
      setHasContent(!isEmpty);
      runInBackground(keyValueStorage.setValue(draftKey, isEmpty ? null : values));
    }
    runInBackground(restoreDraft().finally(() => setIsRestored(true)));
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [draftKey, emptyValues, keyValueStorage, reset, runInBackground, subscribe]);

  /**
   * Replaces the draft with the queue item that `enqueueValues()` writes. The draft is deleted first, so a
   * crash never leaves both with the same photos. If `enqueueValues` fails, the draft is stored again.
   */
  async function moveDraftToQueue(enqueueValues) {
    await keyValueStorage.setValue(draftKey, null);
    try {
      await enqueueValues();
    } catch (error) {
      await keyValueStorage.setValue(draftKey, getValues());
      throw error;
    }
  }

  return { isRestored, hasContent, moveDraftToQueue };
}

/** Returns whether the draft `draftName` existed when the screen last gained focus. */
export function useHasDraft(draftName) {
  const { keyValueStorage, runInBackground } = useRuntime();
  const draftKey = useDraftKey(draftName);
  const [hasDraft, setHasDraft] = useState(false);
  useFocusEffect(
    useCallback(() => {
      runInBackground(keyValueStorage.getValue(draftKey).then((values) => setHasDraft(values !== null)));
    }, [draftKey, keyValueStorage, runInBackground]),
  );
  return hasDraft;
}
