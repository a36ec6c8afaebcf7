import { once } from 'node:events';
import { createServer } from 'node:net';
import { connectDatabase } from '../../config/database.js';

function message(type, body) {
  const length = Buffer.alloc(4);
  length.writeInt32BE(body.length + 4);
  return Buffer.concat([Buffer.from(type), length, Buffer.from(body)]);
}

// What PostgreSQL says when it is stopped just as it has let a client in.
const READY_AND_GONE = Buffer.concat([
  message('R', '\0\0\0\0'),
  message('Z', 'I'),
  message('E', 'SFATAL\0C57P01\0Mterminating connection\0\0'),
]);

test('a connection that is cut as it opens fails its query, and not the process', async () => {
  const server = createServer((socket) =>
    socket.once('data', () => socket.end(READY_AND_GONE)).on('error', () => {}),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const db = connectDatabase(
    `postgresql://127.0.0.1:${server.address().port}/tyari?sslmode=disable`,
  );

  try {
    await expect(db.sql('SELECT 1')).rejects.toThrow(/connection/);
  } finally {
    await db.close();
    await once(server.close(), 'close');
  }
});
