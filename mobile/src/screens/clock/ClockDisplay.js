import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { findOpenBreak } from '@dutytap/domain/clock';
import { getRunningWorkMs } from '@dutytap/domain/entry-duration';
import { formatElapsedTime } from '@dutytap/domain/formatting';
import { getElapsedMs, SECOND_MS } from '@dutytap/domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

const MAX_FONT_SCALE = 1.3;

function DisplayText({ color, children }) {
  return (
    <Text
      variant="displayMedium"
      role="timer"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, { color }]}
    >
      {children}
    </Text>
  );
}

// A component of its own, so the tick every second re-renders nothing else.
function ElapsedTimer({ openEntry }) {
  const { colors, tones } = useTheme();
  const now = useNow(SECOND_MS);
  const openBreak = findOpenBreak(openEntry);
  const elapsedMs = openBreak ? getElapsedMs(openBreak.startAt, now) : getRunningWorkMs(openEntry, now);
  return (
    <DisplayText color={openBreak ? tones.warning.foreground : colors.primary}>
      {formatElapsedTime(elapsedMs)}
    </DisplayText>
  );
}

/** Shows the time of day when off, the time worked when on duty, and the break's duration during a break. */
export function ClockDisplay({ openEntry, now }) {
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  return openEntry ? (
    <ElapsedTimer openEntry={openEntry} />
  ) : (
    <DisplayText color={colors.onSurface}>{formatTime(now)}</DisplayText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
