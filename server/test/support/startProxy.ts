import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from './listenOnLoopback.js';

/** A TCP proxy in front of `targetUrl`, to simulate outages. */
export async function startProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isDroppingData = false;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', data => isDroppingData || destination.write(data));
    source.on('error', () => {}).on('close', () => destination.destroy());
  }

  const server = createServer(client => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  const port = await listenOnLoopback(server);
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${port}`;

  function stop() {
    server.close();
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(stop);

  return {
    url: url.href,
    stop,
    restart: () => listenOnLoopback(server, port),
    setDroppingData(value: boolean) {
      isDroppingData = value;
    },
  };
}
