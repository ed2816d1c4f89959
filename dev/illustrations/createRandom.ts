export interface Random {
  /** Returns a number from `min` up to, but excluding, `max`. */
  getFloat(min: number, max: number): number;
  /** Both limits are inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a repeatable sequence that is random enough for drawings and demo data. */
export function createRandom(seed: number): Random {
  let callCount = 0;

  function getFloat(min: number, max: number): number {
    callCount += 1;
    const noise = Math.abs(Math.sin((seed % 1e6) * 12.9898 + callCount * 78.233)) * 43_758.5453;
    return min + (noise % 1) * (max - min);
  }

  const getInteger = (min: number, max: number): number => Math.floor(getFloat(min, max + 1));
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[getInteger(0, items.length - 1)] as Item;

  return { getFloat, getInteger, pickItem };
}
