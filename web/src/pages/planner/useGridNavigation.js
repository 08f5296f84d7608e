import { useState } from 'react';
import { flushSync } from 'react-dom';

const PAGE_ROW_COUNT = 10;

/** Returns the position to which the key of `event` moves, before clamping, or undefined for another key. */
function getTargetPosition({ key, ctrlKey }, { rowIndex, columnIndex }) {
  const positionByKey = {
    ArrowLeft: { rowIndex, columnIndex: columnIndex - 1 },
    ArrowRight: { rowIndex, columnIndex: columnIndex + 1 },
    ArrowUp: { rowIndex: rowIndex - 1, columnIndex },
    ArrowDown: { rowIndex: rowIndex + 1, columnIndex },
    PageUp: { rowIndex: rowIndex - PAGE_ROW_COUNT, columnIndex },
    PageDown: { rowIndex: rowIndex + PAGE_ROW_COUNT, columnIndex },
    Home: { rowIndex: ctrlKey ? 0 : rowIndex, columnIndex: 0 },
    End: { rowIndex: ctrlKey ? Infinity : rowIndex, columnIndex: Infinity },
  };
  return positionByKey[key];
}

function clampIndex(index, count) {
  return Math.min(Math.max(index, 0), count - 1);
}

/**
 * A roving tab index: only the cell at `activePosition` is in the tab order, and `handleKeyDown` moves it.
 * Each row element needs a `data-index`, and the active row must be rendered.
 */
export function useGridNavigation(rowCount, columnCount) {
  const [requestedPosition, activatePosition] = useState({ rowIndex: 0, columnIndex: 0 });
  const clampPosition = ({ rowIndex, columnIndex }) => ({
    rowIndex: clampIndex(rowIndex, rowCount),
    columnIndex: clampIndex(columnIndex, columnCount),
  });
  const activePosition = clampPosition(requestedPosition);

  function handleKeyDown(event) {
    const targetPosition = getTargetPosition(event, activePosition);
    // With Alt or Meta, the arrow keys navigate the browser's history.
    if (!targetPosition || event.altKey || event.metaKey) {
      return;
    }
    event.preventDefault();
    const position = clampPosition(targetPosition);
    // A row outside the viewport exists only after this render.
    flushSync(() => activatePosition(position));
    const rowElement = event.currentTarget.querySelector(`[data-index="${position.rowIndex}"]`);
    const cellElement = rowElement.querySelectorAll('[role="gridcell"]')[position.columnIndex];
    (cellElement.querySelector('button') ?? cellElement).focus({ preventScroll: true });
    cellElement.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }

  return { activePosition, activatePosition, handleKeyDown };
}
