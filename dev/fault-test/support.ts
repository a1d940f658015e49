import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';

/** A sequence of random numbers that `seed` determines. */
export class SeededRandom {
  private callCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 to `limit - 1`. */
  generateInteger(limit: number): number {
    return (
      createHash('sha256').update(`${this.seed}:${this.callCount++}`).digest().readUInt32BE() %
      limit
    );
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.generateInteger(items.length)]!;
  }

  /** Moves each item by less than `maxDistance` positions. */
  shuffleItems<Item>(items: Item[], maxDistance: number): Item[] {
    return items
      .map((item, index) => ({ item, sortKey: index + this.generateInteger(maxDistance) }))
      .sort((left, right) => left.sortKey - right.sortKey)
      .map(({ item }) => item);
  }
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
