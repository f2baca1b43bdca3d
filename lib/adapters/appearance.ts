import { Appearance } from 'react-native';

import type { NativeAppearance } from '@/lib/services/types';

export const appearance: NativeAppearance = {
  setThemePreference(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
};
