import {fireEvent, screen} from '@testing-library/react-native';
import {momentOnLocalDay} from '../../src/shared/time/localTime';
import {openResort, press, type} from './launchApp';

/** Sets the phone's clock to a time of day in the practice area. It keeps ticking. */
export function setClock(clock: string) {
  jest.spyOn(Date, 'now').mockRestore();
  const realNow = Date.now;
  const offset = momentOnLocalDay('Europe/Paris', realNow(), clock) - realNow();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + offset);
}

export async function openNearby(category: RegExp, options = {}) {
  const runtime = await openResort(options);
  await press('Nearby');
  await press(category, 'radio');
  return runtime;
}

export async function searchNearby(name: string) {
  await press('Search by name');
  await type('Search by name', name);
}

/** Opens the builder on any spot, by making it home. */
export async function goHomeTo(spot, options = {}) {
  const runtime = await openResort(options);
  runtime.planning.skiRoom.add('practice', 'Chalet', spot);
  await openTab('Ski room');
  await press('Go home');
  return runtime;
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByLabelText(name));
}

export const see = (text: string | RegExp) => screen.findByText(text);

/** As the operator would, by the name of a slope or lift of the practice area. */
export const setStatus = (server, target: string, status: string) =>
  server.must('PATCH', '/admin/resorts/practice/status', {
    token: server.operatorToken,
    body: {changes: [{target, status}]},
  });
