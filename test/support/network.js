import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';

/** A phone's connection to the server, as a loopback proxy that a test can break in several ways. */
export async function openNetwork(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const connections = new Set();
  const requests = [];
  let faults = {};
  let bytesOfClosed = 0;

  const proxy = http.createServer((req, res) => {
    const call = `${req.method} ${req.url}`;
    requests.push(call);
    if (faults.hang?.test(call)) return;
    const { method, headers, url: path } = req;
    const forward = http.request({ hostname, port, method, path, headers }, (reply) => {
      if (!faults.dropReplies?.test(call)) {
        return reply.pipe(res.writeHead(reply.statusCode, reply.headers));
      }
      reply.resume();
      res.destroy();
    });
    req.pipe(forward).on('error', () => res.destroy());
  });

  proxy.on('upgrade', (req, phone) => {
    const server = net.connect(port, hostname);
    const headers = Object.entries(req.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    server.write(`GET ${req.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    for (const [from, to] of [
      [phone, server],
      [server, phone],
    ]) {
      from.on('error', () => {}).on('close', () => to.destroy());
      from.pipe(to);
    }
  });

  const bytesOf = (connection) => connection.bytesRead + connection.bytesWritten;

  proxy.on('connection', (connection) => {
    if (faults.cut) return connection.destroy();
    connections.add(connection);
    connection.on('close', () => {
      connections.delete(connection);
      bytesOfClosed += bytesOf(connection);
    });
  });

  function cut() {
    faults.cut = true;
    for (const connection of connections) connection.destroy();
  }

  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Every request so far, as "POST /rides". The patterns below are matched against the same. */
    requests,
    bytes: () => [...connections].reduce((sum, each) => sum + bytesOf(each), bytesOfClosed),
    cut,
    /** Matching requests reach the server, but their replies are lost. */
    dropReplies: (pattern) => Object.assign(faults, { dropReplies: pattern }),
    /** Matching requests get no answer. */
    hang: (pattern) => Object.assign(faults, { hang: pattern }),
    restore() {
      faults = {};
    },
    close() {
      cut();
      proxy.close();
    },
  };
}
