import {device, moveTo, system} from '../../../../testing/phone/device';
import {createLocationService} from './locationService';

afterEach(() => jest.useRealTimers());

test('fixes and headings go on after an error, until they are stopped', async () => {
  jest.useFakeTimers();
  device.location.permission = 'precise';
  const location = createLocationService();
  const [onFix, onTrouble, onHeading] = [jest.fn(), jest.fn(), jest.fn()];
  const stops = [
    await location.watch(onFix, onTrouble),
    await location.watchHeading(onHeading),
  ];

  system.emit('locationError');
  expect(onTrouble).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  moveTo({lat: 45.3, lng: 6.5});
  system.emit('heading', {trueHeading: 90, magHeading: 88});
  expect(onFix.mock.calls).toMatchObject([[{lat: 45.3}]]);
  expect(onHeading.mock.calls).toEqual([[90]]);

  system.emit('locationError');
  stops.forEach(stop => stop());
  await jest.runAllTimersAsync();
  expect(system.eventNames()).toEqual([]);
});
