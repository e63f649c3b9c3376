/** Records by a key that several may share. */
export class RecordIndex<Item> {
  private readonly itemsByKey = new Map<string, Set<Item>>();

  add(key: string, item: Item): void {
    this.itemsByKey.set(
      key,
      (this.itemsByKey.get(key) ?? new Set<Item>()).add(item),
    );
  }

  countMatches(key: string): number {
    return this.itemsByKey.get(key)?.size ?? 0;
  }

  /** Returns undefined unless exactly one record has `key`. */
  findUnique(key: string): Item | undefined {
    const items = this.itemsByKey.get(key);
    return items?.size === 1 ? [...items][0] : undefined;
  }
}
