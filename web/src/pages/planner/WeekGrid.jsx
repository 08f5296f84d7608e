import { Box, Typography } from '@mui/material';
import { defaultRangeExtractor, useWindowVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_CELL_CLASS_STYLES } from './day-cell-styles';
import { DayCell } from './DayCell';
import { MIN_ROW_HEIGHT, ROW_STYLES } from './grid-styles';
import { GridHeader } from './GridHeader';
import { MemberCell } from './MemberCell';
import { useGridNavigation } from './useGridNavigation';
import { usePlannerFormatters } from './usePlannerFormatters';
import { useShiftDrag } from './useShiftDrag';

const OVERSCAN_ROW_COUNT = 3;
const BODY_STYLES = { ...DAY_CELL_CLASS_STYLES, position: 'relative', overflow: 'auto hidden' };
const BODY_ROW_STYLES = { ...ROW_STYLES, position: 'absolute', minHeight: MIN_ROW_HEIGHT };
const HINT_STYLES = { px: 2, py: 1.5, fontSize: '0.8125rem', display: { xs: 'none', md: 'block' } };

function includeIndex(indexes, index) {
  return [...new Set([...indexes, index])].sort((first, second) => first - second);
}

/** Renders the rows of `grid` (buildWeekGrid) that are near the viewport, and the row that has the tab stop. */
export function WeekGrid({ grid, week, today, locations, ...cellProps }) {
  const { t } = useTranslation();
  const { formatWeek } = usePlannerFormatters();
  const { rows, columns } = grid;
  const hintId = useId();
  const headerRef = useRef(null);
  const [bodyElement, setBodyElement] = useState(null);
  const drag = useShiftDrag(cellProps.onEditShift);
  const { activePosition, activatePosition, handleKeyDown } = useGridNavigation(rows.length, columns.length);
  const bodyOffset = bodyElement?.offsetTop ?? 0;
  const virtualizer = useWindowVirtualizer({
    enabled: bodyElement !== null,
    count: rows.length,
    overscan: OVERSCAN_ROW_COUNT,
    scrollMargin: bodyOffset,
    estimateSize: () => MIN_ROW_HEIGHT,
    getItemKey: useCallback((index) => rows[index].member.userId, [rows]),
    rangeExtractor: (range) => includeIndex(defaultRangeExtractor(range), activePosition.rowIndex),
  });

  // The header is outside the horizontal scroll container, because it could not stick to the window inside it.
  function syncHeaderScroll(event) {
    headerRef.current.scrollLeft = event.currentTarget.scrollLeft;
  }

  return (
    <>
      <div
        role="grid"
        aria-label={t('planner.grid.label', { week: formatWeek(week) })}
        aria-describedby={hintId}
        aria-rowcount={rows.length + 1}
        onKeyDown={handleKeyDown}
      >
        <GridHeader ref={headerRef} grid={grid} today={today} />
        <Box role="rowgroup" ref={setBodyElement} onScroll={syncHeaderScroll} sx={BODY_STYLES}>
          <div style={{ height: virtualizer.getTotalSize() }} />
          {virtualizer.getVirtualItems().map(({ key, index: rowIndex, start }) => (
            <Box
              key={key}
              role="row"
              aria-rowindex={rowIndex + 2}
              data-index={rowIndex}
              ref={virtualizer.measureElement}
              style={{ top: start - bodyOffset }}
              sx={BODY_ROW_STYLES}
            >
              <MemberCell row={rows[rowIndex]} />
              {rows[rowIndex].cells.map((cell, columnIndex) => (
                <DayCell
                  key={columnIndex}
                  cell={cell}
                  member={rows[rowIndex].member}
                  locations={locations}
                  rowIndex={rowIndex}
                  columnIndex={columnIndex}
                  isActive={
                    rowIndex === activePosition.rowIndex && columnIndex === activePosition.columnIndex
                  }
                  drag={drag}
                  onActivate={activatePosition}
                  {...cellProps}
                />
              ))}
            </Box>
          ))}
        </Box>
      </div>
      <Typography id={hintId} color="textSecondary" sx={HINT_STYLES}>
        {t('planner.grid.hint')}
      </Typography>
    </>
  );
}
