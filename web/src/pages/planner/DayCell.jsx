import { mdiPlus } from '@mdi/js';
import { Box } from '@mui/material';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { getZonedTime } from '@dutytap/domain/time';
import { Icon } from '../../components/Icon';
import { useMember } from '../../hooks/useMember';
import {
  ADD_BUTTON_STYLES,
  CELL_STYLES,
  CORNER_BUTTON_STYLES,
  DROP_TARGET_STYLES,
  getShiftStyles,
} from './day-cell-styles';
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
      <Box
        key={index}
        component="button"
        draggable
        tabIndex={tabIndex}
        title={shift.note}
        aria-label={joinDetails([member.displayName, formatShift(shift), locationName])}
        onClick={() => onEditShift(shift)}
        onKeyDown={({ key }) => DELETE_KEYS.includes(key) && onDeleteShift(shift)}
        onDragStart={(event) => drag.startDrag(event, shift, date)}
        onDragEnd={drag.endDrag}
        sx={getShiftStyles(getZonedTime(shift.startsAt, timeZone))}
      >
        <ShiftSummary shift={shift} date={date} locationName={locationName} />
      </Box>
    );
  }

  function renderAddButton() {
    return (
      <Box
        key={shifts.length}
        component="button"
        tabIndex={tabIndex}
        aria-label={t('planner.grid.addShift', {
          name: member.displayName,
          date: formatDate(date, 'medium'),
        })}
        onClick={() => onAddShift({ userId: member.userId, date })}
        sx={shifts.length === 0 ? ADD_BUTTON_STYLES : CORNER_BUTTON_STYLES}
      >
        <Icon path={mdiPlus} fontSize="small" />
      </Box>
    );
  }

  function handleDrop(event) {
    setIsDropTarget(false);
    drag.dropShift(event, member, date);
  }

  // The buttons share one list keyed by index, so the focused element remains when a shift is added or deleted.
  const buttons = shifts.map(renderShiftButton);
  if (member.active) {
    buttons.push(renderAddButton());
  }

  return (
    <Box
      role="gridcell"
      tabIndex={buttons.length === 0 ? tabIndex : undefined}
      onFocus={() => onActivate({ rowIndex, columnIndex })}
      onDragOver={(event) => setIsDropTarget(drag.acceptDrag(event, member, date))}
      onDragLeave={() => setIsDropTarget(false)}
      onDrop={handleDrop}
      sx={[CELL_STYLES, isDropTarget && DROP_TARGET_STYLES]}
    >
      {buttons}
    </Box>
  );
});
