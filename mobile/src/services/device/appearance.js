import { Appearance } from 'react-native';

export const appearance = {
  getColorScheme: () => Appearance.getColorScheme(),

  /** Also applies to the keyboard and native dialogs. A null `colorScheme` follows the device again. */
  overrideColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified'),

  subscribe(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
};
