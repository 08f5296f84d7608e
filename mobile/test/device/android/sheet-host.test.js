import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SheetHost, SheetPortal } from '../../../src/components/SheetHost';

function ScreenWithSheet({ isSheetOpen }) {
  return (
    <SheetHost>
      <View testID="screen" />
      {isSheetOpen && (
        <SheetPortal>
          <View testID="sheet" />
        </SheetPortal>
      )}
    </SheetHost>
  );
}

test('TalkBack reaches an open sheet but not the screen behind it', () => {
  render(<ScreenWithSheet isSheetOpen />);

  expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  expect(screen.queryByTestId('screen')).toBeNull();
});

test('TalkBack reaches the screen again after the sheet closes', () => {
  render(<ScreenWithSheet isSheetOpen />);

  screen.rerender(<ScreenWithSheet isSheetOpen={false} />);

  expect(screen.getByTestId('screen')).toBeOnTheScreen();
});
