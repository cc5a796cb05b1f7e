import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import pg from 'pg';

/** Starts a loopback TCP server whose `stop` also destroys the open connections. */
export async function startTcpServer(handleConnection: (socket: Socket) => void, port = 0) {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true, allowHalfOpen: true }, (socket) => {
    sockets.add(socket.on('error', () => undefined));
    handleConnection(socket);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    port: server.address().port,
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

/** Forwards a loopback port to the PostgreSQL server at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const upstreams = new Set<Socket>();
  let stallTrigger: string | undefined;

  function forwardConnection(client: Socket) {
    if (stallTrigger === '') return;
    const upstream = connect({ ...target, noDelay: true }).on('error', () => undefined);
    upstreams.add(upstream);
    let isStalled = false;
    client.on('data', (chunk) => {
      isStalled ||= stallTrigger !== undefined && chunk.includes(stallTrigger);
      if (!isStalled) upstream.write(chunk);
    });
    upstream.on('data', (chunk) => isStalled || client.write(chunk));
    client.on('end', () => isStalled || upstream.end());
    upstream.on('close', () => isStalled || client.end());
  }

  let server = await startTcpServer(forwardConnection);
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(server.port));

  return {
    url: url.href,
    /** Drops all traffic of each connection that sends `trigger`, or by default of every one. */
    stallConnections(trigger = '') {
      stallTrigger = trigger;
    },
    /** Connections that have already stalled stay stalled. */
    stopStalling() {
      stallTrigger = undefined;
    },
    /** Closes every connection and refuses new ones. */
    stop() {
      server.stop();
      for (const upstream of upstreams) upstream.destroy();
    },
    async restart() {
      server = await startTcpServer(forwardConnection, server.port);
    },
  };
}
