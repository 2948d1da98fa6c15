import type { Random } from '../stand-ins/random';

export function pick<Item>(random: Random, items: readonly [Item, ...Item[]]): Item;
export function pick<Item>(random: Random, items: readonly Item[]): Item | undefined;
export function pick<Item>(random: Random, items: readonly Item[]): Item | undefined {
  return items[Math.floor(random.next() * items.length)];
}

export function oneIn(random: Random, count: number): boolean {
  return random.int(1, count) === 1;
}
