import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 80 } } };

/** Returns the native view's handler, as an event that is under way holds it. */
function renderCell(onLayout) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

test('a layout event of an unmounted cell is dropped', () => {
  const onLayout = jest.fn();
  const dispatchLayout = renderCell(onLayout);
  screen.unmount();

  dispatchLayout(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});

test('a layout event of a recycled cell goes to its current handler', () => {
  const dispatchLayout = renderCell(jest.fn());
  const currentOnLayout = jest.fn();
  screen.rerender(<ListCell testID="cell" onLayout={currentOnLayout} />);

  dispatchLayout(LAYOUT_EVENT);

  expect(currentOnLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});
