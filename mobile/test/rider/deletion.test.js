import { fireEvent, screen } from '@testing-library/react-native';
import { HOUR, SECOND } from '@tyari/common/limits.js';
import { createRig, pass, tap } from './riderRig.js';
import { losingReply } from './scriptedBackend.js';

let rig;
beforeEach(async () => {
  rig = await createRig();
  await rig.launch();
  await tap('Account');
  await tap('Delete account');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete');
});

function endSession() {
  rig.backend.answers['GET /me'] = () => ({ status: 401, error: { code: 'signed_out' } });
}

async function deleteWith(answer) {
  rig.backend.answers['DELETE /me'] = answer;
  await tap('Delete my account');
}

const closedNotice = () => screen.queryByText(/Your account is closed/);

test('a slow deletion cannot be dismissed as if it had been cancelled', async () => {
  await deleteWith(() => new Promise((answer) => setTimeout(answer, 5 * SECOND, {})));
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  fireEvent(screen.getByText('Delete your account?'), 'requestClose');
  expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
  await pass(5 * SECOND);
  expect(closedNotice()).toBeOnTheScreen();
});

test('with the reply lost, the rider is still told that the account is gone', async () => {
  await deleteWith(losingReply(endSession));
  expect(closedNotice()).toBeOnTheScreen();
});

test('with the signal lost too, the rider is told at the next launch', async () => {
  await deleteWith(
    losingReply(() => {
      endSession();
      rig.backend.reachable = false;
    }),
  );
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();

  jest.setSystemTime(Date.now() + HOUR);
  rig.backend.reachable = true;
  await rig.launch();
  expect(closedNotice()).toBeOnTheScreen();
});

test.each([
  ['never arrived', losingReply(() => {})],
  ['was refused', () => ({ status: 409, error: { code: 'ride_in_progress' } })],
])(
  'after a deletion that %s, an ended session is not called a closed account',
  async (_, answer) => {
    await deleteWith(answer);
    jest.setSystemTime(Date.now() + HOUR);
    await rig.launch();
    endSession();
    await rig.launch();
    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  },
);

test('nor is a session that had ended before the rider asked', async () => {
  endSession();
  await tap('Delete my account');
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});
