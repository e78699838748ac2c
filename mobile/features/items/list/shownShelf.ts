import { shelfOf } from '@booth/core/inventory/filter';
import { createContext } from 'react';

/** Its counts change at every key of a search. Through this they do so without drawing the chips or the list again. */
export const ShownShelf = createContext(shelfOf([], 'all'));
