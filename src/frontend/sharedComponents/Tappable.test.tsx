import {fireEvent, render, screen} from '@testing-library/react-native';
import {Tappable} from './Tappable';

test('the second half of a double tap presses nothing, whatever lies under the finger by then', async () => {
  const pressed = [];
  await render(
    <>
      {['Save', 'Start'].map(name => (
        <Tappable
          key={name}
          aria-label={name}
          onPress={() => pressed.push(name)}
        />
      ))}
    </>,
  );
  const tap = (name, timestamp, pageX) =>
    fireEvent.press(screen.getByLabelText(name), {
      nativeEvent: {timestamp, pageX, pageY: 600},
    });

  await tap('Save', 1000, 100);
  await tap('Start', 1200, 105);
  expect(pressed).toEqual(['Save']);
  await tap('Start', 1700, 105);
  await tap('Save', 1800, 200);
  expect(pressed).toEqual(['Save', 'Start', 'Save']);
});
