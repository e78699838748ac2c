/** A lower-case UUID, as a part of a larger pattern. */
export const idPattern = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const wholeId = new RegExp(`^${idPattern}$`);
