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
export function useFormDraft(draftName, { reset, subscribe }, emptyValues) {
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

  /** Call this before enqueueing, so that a crash never leaves a draft and a queue item with the same photos. */
  function deleteDraft() {
    return keyValueStorage.setValue(draftKey, null);
  }

  return { isRestored, hasContent, deleteDraft };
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
