import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { getZonedTime } from '@dutytap/domain/time';
import { useMember } from '../../hooks/useMember';
import { getShiftTone } from './day-cell-styles';
import { ShiftSummary } from './ShiftSummary';
import { usePlannerFormatters } from './usePlannerFormatters';

const DELETE_KEYS = ['Delete', 'Backspace'];

/** One member's shifts on one date. It is memoized because the grid renders on every scroll step and key press. */
export const DayCell = memo(function DayCell({
  cell: { date, shifts },
  member,
  locations,
  rowIndex,
  columnIndex,
  isActive,
  drag,
  onActivate,
  onAddShift,
  onEditShift,
  onDeleteShift,
}) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatDate, formatShift } = usePlannerFormatters();
  const [isDropTarget, setIsDropTarget] = useState(false);
  const tabIndex = isActive ? 0 : -1;

  function renderShiftButton(shift, index) {
    const locationName = locations.find(({ id }) => id === shift.locationId)?.name;
    return (
      <button
        key={index}
        draggable
        tabIndex={tabIndex}
        title={shift.note}
        aria-label={joinDetails([member.displayName, formatShift(shift), locationName])}
        onClick={() => onEditShift(shift)}
        onKeyDown={({ key }) => DELETE_KEYS.includes(key) && onDeleteShift(shift)}
        onDragStart={(event) => drag.startDrag(event, shift, date)}
        onDragEnd={drag.endDrag}
        className="shift-button"
        data-tone={getShiftTone(getZonedTime(shift.startsAt, timeZone))}
      >
        <ShiftSummary shift={shift} date={date} locationName={locationName} />
      </button>
    );
  }

  function renderAddButton() {
    return (
      <button
        key={shifts.length}
        tabIndex={tabIndex}
        aria-label={t('planner.grid.addShift', {
          name: member.displayName,
          date: formatDate(date, 'medium'),
        })}
        onClick={() => onAddShift({ userId: member.userId, date })}
        className="add-button"
      />
    );
  }

  function handleDrop() {
    setIsDropTarget(false);
    drag.dropShift(member, date);
  }

  // The buttons share one list keyed by index, so the focused element remains when a shift is added or deleted.
  const buttons = shifts.map(renderShiftButton);
  if (member.active) {
    buttons.push(renderAddButton());
  }

  return (
    <div
      role="gridcell"
      tabIndex={buttons.length === 0 ? tabIndex : undefined}
      onFocus={() => onActivate({ rowIndex, columnIndex })}
      onDragOver={(event) => setIsDropTarget(drag.acceptDrag(event, member, date))}
      onDragLeave={() => setIsDropTarget(false)}
      onDrop={handleDrop}
      className="day-cell"
      data-drop-target={isDropTarget}
    >
      {buttons}
    </div>
  );
});
