import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A loopback relay between one server and a program that the tests started, which can be made to fail. */
export async function layCable(targetUrl: string) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const ends = new Set<Socket>();
  let state: 'whole' | 'cut' | 'frozen' = 'whole';
  const carried: Buffer[] = [];
  let fatalReply: string | undefined;

  const relay = createServer((near) => {
    if (state === 'cut') return near.destroy();
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      ends.add(from.setNoDelay());
      from.on('error', () => undefined).on('close', () => (ends.delete(from), to.destroy()));
      from.on('data', (bytes: Buffer) => {
        if (from === near) carried.push(bytes);
        if (from === far && fatalReply && bytes.includes(fatalReply)) {
          fatalReply = undefined;
          near.destroy();
        } else if (state === 'whole') to.write(bytes);
      });
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  url.port = String((relay.address() as AddressInfo).port);

  function become(next: typeof state) {
    // What a frozen cable swallowed is gone, so its connections can't go on.
    if (next === 'cut' || state === 'frozen') for (const end of ends) end.destroy();
    state = next;
  }
  return {
    url: url.href,
    /** All that the server has sent. */
    carried: () => Buffer.concat(carried).toString(),
    cut: () => become('cut'),
    /** Stays open, and carries nothing. */
    freeze: () => become('frozen'),
    mend: () => become('whole'),
    /** Drops the next connection that is sent these words, before they arrive. */
    loseReply: (words: string) => void (fatalReply = words),
    remove() {
      become('cut');
      relay.close();
    },
  };
}
