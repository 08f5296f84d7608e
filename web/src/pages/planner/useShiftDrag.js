import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '@dutytap/domain/calendar';
import { pickChangedFields } from '@dutytap/domain/shift-changes';
import { copyShifts } from '@dutytap/domain/shift-times';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useMember } from '../../hooks/useMember';
import { showToast } from '../../stores/toast-store';
import { usePlannerFormatters } from './usePlannerFormatters';

const SHIFT_MEDIA_TYPE = 'application/x-dutytap-shift';

function hasCopyModifier({ ctrlKey, altKey }) {
  return ctrlKey || altKey;
}

function useDropMutation() {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatConflict, formatDateTime } = usePlannerFormatters();
  const getErrorMessage = useErrorMessage('planner');

  function saveDrop({ shift, userId, dayCount, isCopy }, { api, clientId }) {
    const [movedShift] = dayCount === 0 ? [shift] : copyShifts([shift], dayCount, timeZone);
    const fields = { ...movedShift, userId };
    return isCopy
      ? api.post('/shifts', { ...fields, clientId })
      : api.patch(`/shifts/${shift.id}`, pickChangedFields(shift, fields));
  }

  function showResult({ displayName, startsAt }, { isCopy }) {
    const values = { name: displayName, start: formatDateTime(startsAt) };
    showToast(t(isCopy ? 'planner.grid.copied' : 'planner.grid.moved', values));
  }

  function showError(error) {
    const overlaps = error.code === 'shift_overlap' ? error.details : [];
    const overlapTexts = overlaps.map((overlap) => `${overlap.displayName}: ${formatConflict(overlap)}`);
    showToast([getErrorMessage(error), ...overlapTexts].join(' '), 'error');
  }

  return useCompanyMutation(saveDrop, { onSuccess: showResult, onError: showError });
}

/** `drag` holds stable event handlers that move or copy a shift to the cell of a `member` and a `date`. */
export function useShiftDrag() {
  const { mutate, isPending } = useDropMutation();
  // The content of a DataTransfer is unreadable during dragover.
  const sourceRef = useRef(null);

  const drag = useMemo(() => {
    function startDrag(event, shift, date) {
      event.dataTransfer.setData(SHIFT_MEDIA_TYPE, shift.id);
      event.dataTransfer.effectAllowed = 'copyMove';
      sourceRef.current = { shift, date };
    }

    /** Returns whether the cell is a valid target for the dragover `event`, and if so allows the drop. */
    function acceptDrag(event, member, date) {
      const source = sourceRef.current;
      if (!source || !member.active || !event.dataTransfer.types.includes(SHIFT_MEDIA_TYPE)) {
        return false;
      }
      if (source.shift.userId === member.userId && source.date === date) {
        return false;
      }
      event.preventDefault();
      event.dataTransfer.dropEffect = hasCopyModifier(event) ? 'copy' : 'move';
      return true;
    }

    function dropShift(event, { userId }, date) {
      const { shift, date: sourceDate } = sourceRef.current;
      mutate({ shift, userId, dayCount: countDaysBetween(sourceDate, date), isCopy: hasCopyModifier(event) });
    }

    function endDrag() {
      sourceRef.current = null;
    }

    return { startDrag, acceptDrag, dropShift, endDrag };
  }, [mutate]);

  return { drag, isSaving: isPending };
}
