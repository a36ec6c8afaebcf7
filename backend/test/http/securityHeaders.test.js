import { worldPerTest } from '../../../test/support/jestWorld.js';

const world = worldPerTest();

test('whatever a browser could open has a content security policy, which a phone is spared', async () => {
  for (const path of ['/', '/privacy', '/me', '/nowhere']) {
    const { headers } = await fetch(`${world.url}${path}`, { method: 'HEAD' });
    expect(headers.get('content-security-policy')).toMatch(/default-src 'self'.*ancestors 'none'/);
  }

  const { headers } = await (await world.addRider()).get('/me');
  expect(headers.has('content-security-policy')).toBe(false);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringMatching(/^max-age/),
    'x-content-type-options': 'nosniff',
  });
});
