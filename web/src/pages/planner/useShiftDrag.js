import { useMemo, useRef } from 'react';

const SHIFT_MEDIA_TYPE = 'application/x-dutytap-shift';

/** Returns the drag event handlers of the cells. A drop calls `onDrop(shift, { userId, date })`. */
export function useShiftDrag(onDrop) {
  // The content of a DataTransfer is unreadable during dragover.
  const sourceRef = useRef(null);

  return useMemo(() => {
    function startDrag(event, shift, date) {
      event.dataTransfer.setData(SHIFT_MEDIA_TYPE, shift.id);
      event.dataTransfer.effectAllowed = 'move';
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
      return true;
    }

    function dropShift({ userId }, date) {
      onDrop(sourceRef.current.shift, { userId, date });
    }

    function endDrag() {
      sourceRef.current = null;
    }

    return { startDrag, acceptDrag, dropShift, endDrag };
  }, [onDrop]);
}
