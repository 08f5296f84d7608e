import { CompanyHeader } from './CompanyHeader';
import { ScreenBackground } from './ScreenBackground';

const EDGES_ABOVE_TAB_BAR = ['top', 'left', 'right'];

/** The frame of a tab: the company header above `children`. */
export function TabScreen({ children }) {
  return (
    <ScreenBackground edges={EDGES_ABOVE_TAB_BAR}>
      <CompanyHeader />
      {children}
    </ScreenBackground>
  );
}
