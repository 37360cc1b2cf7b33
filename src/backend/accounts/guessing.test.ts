import {createLimits} from '../limits';
import {limitGuesses} from './guessing';

let limits;
beforeEach(() => void (limits = createLimits()));

const guess = (username, address, found, secret = 'password') =>
  limitGuesses(limits, {secret, username, address}, async () => found).catch(
    error => error.answer.code,
  );

async function wrongGuessesAllowed(count, targetOf) {
  let allowed = 0;
  for (let at = 0; at < count; at++) {
    if ((await guess(...targetOf(at), null)) === null) allowed++;
  }
  return allowed;
}

it('gives an address ten tries at a name, and the owner elsewhere is not locked out', async () => {
  expect(await wrongGuessesAllowed(500, () => ['anna', 'hotel'])).toBe(10);
  expect(await guess('anna', 'home', 'in')).toBe('in');
  expect(await guess('ben', 'hotel', 'in')).toBe('in');
});

it('caps tries at one name from many addresses, but leaves recovery open', async () => {
  expect(await wrongGuessesAllowed(500, at => ['anna', `address ${at}`])).toBe(
    100,
  );
  expect(await guess('anna', 'home', 'in', 'recovery')).toBe('in');
});

it('slows an address that sprays names, while a resort behind it still signs in', async () => {
  await wrongGuessesAllowed(300, at => [`victim ${at}`, 'resort']);
  expect(await wrongGuessesAllowed(10, () => ['anna', 'resort'])).toBe(2);
  for (let skier = 0; skier < 1000; skier++) {
    expect(await guess(`skier ${skier}`, 'resort', null)).toBeNull();
    expect(await guess(`skier ${skier}`, 'resort', 'in')).toBe('in');
  }
});

it('does not count correct sign-ins', async () => {
  for (let at = 0; at < 150; at++) {
    expect(await guess('anna', 'home', 'in')).toBe('in');
  }
});
