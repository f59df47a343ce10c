import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

test('two presses in one task call onPress once', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  pressSave();
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a press is ignored while the promise of the previous one is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  await act(async () => pressSave());
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a press after the previous one has ended calls onPress again', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await act(async () => pressSave());
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});
