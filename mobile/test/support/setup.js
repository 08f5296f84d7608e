jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// @react-navigation/stack reads this deprecated export on import. React Native warns on the first read only.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
Reflect.get(jest.requireActual('react-native'), 'InteractionManager');
warnSpy.mockRestore();
