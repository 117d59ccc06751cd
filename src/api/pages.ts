import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedData<Item> = InfiniteData<Page<Item>>;

export function flattenPages<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function mapItems<Item>(
  data: PagedData<Item>,
  transform: (item: Item) => Item,
): PagedData<Item> {
  const pages = data.pages.map((page) => ({ ...page, items: page.items.map(transform) }));
  return { ...data, pages };
}

export function filterItems<Item>(
  data: PagedData<Item>,
  predicate: (item: Item) => boolean,
): PagedData<Item> {
  const pages = data.pages.map((page) => ({ ...page, items: page.items.filter(predicate) }));
  return { ...data, pages };
}

/** Replaces the item that has the same ID, or inserts `item` at the start of the first page. */
export function upsertItem<Item extends { id: string }>(
  data: PagedData<Item> | undefined,
  item: Item,
): PagedData<Item> {
  if (!data) return { pages: [{ items: [item], nextCursor: null }], pageParams: [undefined] };
  if (flattenPages(data).some(({ id }) => id === item.id)) {
    return mapItems(data, (current) => (current.id === item.id ? item : current));
  }
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, items: [item, ...page.items] } : page,
  );
  return { ...data, pages };
}
