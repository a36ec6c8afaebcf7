import { fireEvent, screen } from '@testing-library/react-native';
import { SECOND } from '@tyari/common/limits.js';
import { createRig, pass, tap } from './riderRig.js';
import { losingReply } from './scriptedBackend.js';

const RATE = 'POST /rides/ride-1/rating';

let rig;
beforeEach(async () => {
  rig = await createRig();
  rig.moveRide('awaiting_payment');
  await rig.launch();
  await rig.hear({ type: 'ride.state', ride: rig.moveRide('completed') });
  await tap('Rate trip');
});

const give = (stars) => fireEvent.press(screen.getByRole('radio', { name: `${stars} of 5 stars` }));
const write = (text) => fireEvent.changeText(screen.getByLabelText('Feedback (optional)'), text);

async function rateAndLoseReply(stars) {
  rig.backend.answers[RATE] = losingReply(({ body }) =>
    rig.moveRide('completed', { rating: body }),
  );
  give(stars);
  await tap('Submit');
  rig.backend.answers[RATE] = () => ({ status: 409, error: { code: 'already_rated' } });
}

test('the same rating again after a lost reply is thanked for', async () => {
  await rateAndLoseReply(5);
  await tap('Submit');
  expect(screen.getByText('Thank you')).toBeOnTheScreen();
});

describe('another rating after a lost reply leaves the first stars', () => {
  async function rateAgain(answerToText) {
    await rateAndLoseReply(5);
    rig.backend.answers['POST /rides/ride-1/feedback'] = answerToText;
    give(2);
    write('He drove too fast.');
    await tap('Submit');
    expect(screen.getByText('You have already rated this ride.')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '5 of 5 stars' })).toBeOnTheScreen();
    expect(screen.getByText('He drove too fast.')).toBeOnTheScreen();
  }

  test('and its text is passed on', async () => {
    await rateAgain(({ body }) => ({
      ride: rig.moveRide('completed', { rating: { stars: 5, ...body } }),
    }));
    expect(screen.getByText(/What you wrote has reached dispatch/)).toBeOnTheScreen();
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('and a text that is refused stays on the screen', async () => {
    await rateAgain(() => ({ status: 409, error: { code: 'already_rated' } }));
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });
});

test('a complaint that is being typed when the lost rating turns up can still be sent', async () => {
  await rateAndLoseReply(5);
  write('He drove');
  const rated = (more) => rig.moveRide('completed', { rating: { stars: 5, ...more } });
  await rig.hear({ type: 'ride.state', ride: rated() });
  await pass();

  rig.backend.answers['POST /rides/ride-1/feedback'] = ({ body }) => ({ ride: rated(body) });
  write('He drove too fast.');
  await tap('Submit');
  expect(rig.backend.sent('/feedback')).toMatchObject([
    { body: { feedback: 'He drove too fast.' } },
  ]);
  expect(screen.getByText('Thank you')).toBeOnTheScreen();
});

test('Skip asks before it drops typed feedback', async () => {
  write('The seat was wet.');
  await tap('Skip');
  await tap('Keep writing');
  expect(screen.getByDisplayValue('The seat was wet.')).toBeOnTheScreen();
  await tap('Skip');
  await tap('Discard');
  expect(screen.getByText('Hello, Anjali')).toBeOnTheScreen();
});

test('"No connection" goes once the connection is back, and the failure stays', async () => {
  rig.backend.reachable = false;
  give(4);
  await tap('Submit');
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();

  rig.backend.reachable = true;
  await pass(5 * SECOND);
  expect(screen.queryByText(/No connection/)).toBeNull();
  expect(screen.getByText(/The connection dropped/)).toBeOnTheScreen();
});
