// The colors of the app and the web platform. Each tone's foreground has a contrast of 4.5:1 on its background.

export const LIGHT_PALETTE = {
  primary: '#1565C0',
  onAccent: '#FFFFFF',
  surface: '#FFFFFF',
  text: '#1A1A1A',
  outline: '#80868B',
  divider: '#DADCE0',
  breakMarker: '#F57C00',
  backgroundTop: '#FFFFFF',
  background: '#F2F5F9',
  tones: {
    primary: { foreground: '#0D47A1', background: '#E3F2FD' },
    success: { foreground: '#2E7D32', background: '#E8F5E9' },
    warning: { foreground: '#B45309', background: '#FFF3E0' },
    error: { foreground: '#C62828', background: '#FFEBEE' },
    neutral: { foreground: '#5F6368', background: '#ECEFF1' },
  },
};

export const DARK_PALETTE = {
  primary: '#90CAF9',
  onAccent: '#0A1F3C',
  surface: '#1F1F1F',
  text: '#E8E8E8',
  outline: '#8A8A8A',
  divider: '#404040',
  breakMarker: '#F57C00',
  backgroundTop: '#1C1C1C',
  background: '#121212',
  tones: {
    primary: { foreground: '#D6EAFD', background: '#12365F' },
    success: { foreground: '#81C784', background: '#1B3A1F' },
    warning: { foreground: '#FFB74D', background: '#45290A' },
    error: { foreground: '#FF9E99', background: '#4A1A1A' },
    neutral: { foreground: '#BDBDBD', background: '#2F2F2F' },
  },
};
