import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { Text } from '@/components/ui/Text';

function renderTextAtScale(fontScale) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(<Text maxFontSizeMultiplier={1.5}>Save</Text>);
  return screen.getByText('Save');
}

test('text above its maximum scale has its size and line height capped together', () => {
  const text = renderTextAtScale(2);

  expect(text).toHaveProp('allowFontScaling', false);
  expect(text).toHaveStyle({ fontSize: 24, lineHeight: 34.5 });
});

test('text within its maximum scale is scaled by the system', () => {
  const text = renderTextAtScale(1.3);

  expect(text).toHaveProp('allowFontScaling', true);
  expect(text).toHaveStyle({ fontSize: 16, lineHeight: 23 });
});
