import type { Item, Kind, Profile, Rows, Sale } from '@booth/core/records';
import type { Books } from '@/lib/sync/books';
import { useAppSelector } from './useStore';

/** Renders again on any change to the books; `useRows` and `useRow` do so only for their own part. */
export const useBooks = (): Books => useAppSelector((state) => state.sync.books);

/** For totals: pending records are in, and records that the server refused are not. */
export const useCountedBooks = (): Books => useAppSelector((state) => state.sync.countedBooks);

export const useRows = <K extends Kind>(kind: K): readonly Rows[K][] =>
  useAppSelector((state) => state.sync.books.list(kind));

export const useRow = <K extends Kind>(kind: K, id: string | null | undefined): Rows[K] | undefined =>
  useAppSelector((state) => state.sync.books.row(kind, id));

/** The sale without any change that the server refused. */
export const useCountedSale = (id: string | undefined): Sale | undefined =>
  useAppSelector((state) => state.sync.countedBooks.row('sales', id));

/** A refused sale can name an item that another phone has deleted. */
export const useSoldItem = ({ itemId }: Pick<Sale, 'itemId'>): Item | undefined =>
  useAppSelector((state) => state.sync.books.lastKnown('items', itemId));

/** Undefined until the first sync has brought it. */
export const useProfile = (): Profile | undefined =>
  useAppSelector((state) => state.sync.books.list('profiles')[0]);
