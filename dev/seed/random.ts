import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    pickInteger: (min, max) => uniformInt(generator, min, max),
    pickItem: <Item>(items: readonly Item[]) =>
      items[uniformInt(generator, 0, items.length - 1)] as Item,
  };
}
