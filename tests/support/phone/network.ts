import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';

import { EMULATOR_PORTS } from '@/dev/emulators';

/** `offline` resets connections; `hanging` never answers them; `rateLimited` answers with Auth's quota error. */
type NetworkMode = 'online' | 'offline' | 'hanging' | 'rateLimited';
type ServiceName = keyof typeof EMULATOR_PORTS;

const SERVICE_NAMES = Object.keys(EMULATOR_PORTS) as ServiceName[];
const RATE_LIMIT_RESPONSE =
  'HTTP/1.1 400 Bad Request\r\nconnection: close\r\n\r\n{"error":{"message":"TOO_MANY_ATTEMPTS_TRY_LATER"}}';

async function createProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let mode: NetworkMode = 'online';

  const server: Server = createServer((client) => {
    sockets.add(client);
    client.on('close', () => sockets.delete(client)).on('error', () => client.destroy());
    if (mode === 'offline') client.resetAndDestroy();
    if (mode === 'rateLimited') client.once('data', () => client.end(RATE_LIMIT_RESPONSE));
    if (mode !== 'online') return;

    const emulator = connect(targetPort, '127.0.0.1');
    emulator.on('error', () => client.destroy());
    client.on('close', () => emulator.destroy());
    client.setNoDelay().pipe(emulator.setNoDelay()).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setMode(nextMode: NetworkMode): void {
    // Requests that hang stay hung after the server recovers.
    if (nextMode !== 'online') sockets.forEach((socket) => socket.destroy());
    mode = nextMode;
  }

  return {
    port: (server.address() as AddressInfo).port,
    setMode,
    close() {
      setMode('offline');
      server.close();
    },
  };
}

/** One phone's link to the emulators: a loopback proxy per emulator, which a test can cut or stall. */
export async function createNetwork() {
  const proxies = {
    auth: await createProxy(EMULATOR_PORTS.auth),
    firestore: await createProxy(EMULATOR_PORTS.firestore),
    functions: await createProxy(EMULATOR_PORTS.functions),
  };
  return {
    ports: { auth: proxies.auth.port, firestore: proxies.firestore.port, functions: proxies.functions.port },
    setMode: (mode: NetworkMode, serviceNames = SERVICE_NAMES) =>
      serviceNames.forEach((name) => proxies[name].setMode(mode)),
    close: () => SERVICE_NAMES.forEach((name) => proxies[name].close()),
  };
}
