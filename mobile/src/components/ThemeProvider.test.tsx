import { render, screen } from 'nativewind/test';
import { View } from 'react-native';

import config from '../../tailwind.config';
import { ThemeProvider } from './ThemeProvider';

test.each([
  ['light', 'bg-surface', 'rgba(255, 255, 255, 1)'],
  ['dark', 'bg-surface', 'rgba(20, 31, 51, 1)'],
  ['dark', 'bg-onMedia/25', 'rgba(255, 255, 255, 0.25)'],
])('the %s scheme resolves %s in native styles', async (scheme, className, backgroundColor) => {
  await render(
    <ThemeProvider scheme={scheme}>
      <View testID="view" className={className} />
    </ThemeProvider>,
    { config: { theme: config.theme, safelist: [className] } },
  );

  expect(screen.getByTestId('view')).toHaveStyle({ backgroundColor });
});
