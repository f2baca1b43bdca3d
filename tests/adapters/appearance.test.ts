import { Appearance } from 'react-native';

import { appearance } from '@/lib/adapters/appearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('setThemePreference maps %s to the color scheme %s', (preference, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  appearance.setThemePreference(preference);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
