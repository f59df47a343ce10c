import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '../Text';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingChild() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return Child;
}

test('a render error shows the error screen', () => {
  renderFailingChild();

  expect(screen.getByRole('heading', { name: 'Creel hit a snag' })).toBeOnTheScreen();
});

test('the button mounts the children again', () => {
  renderFailingChild().mockImplementation(() => <Text>Forecast</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Forecast')).toBeOnTheScreen();
});
