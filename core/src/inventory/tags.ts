/** The words that a vendor files items under. Two tags that differ only in case are the same tag. */
import type { Item } from '../records';
import { foldText } from '../search';

export interface TagUse {
  tag: string;
  count: number;
}

/** A tag field's contents. What is still being typed counts as a tag, so that saving never drops it. */
export interface TypedTags {
  chosen: string[];
  typing: string;
}

export const noTags: TypedTags = { chosen: [], typing: '' };

const hasTag = (tags: readonly string[], tag: string): boolean =>
  tags.some((own) => own.toLowerCase() === tag.toLowerCase());

export function withTags(tags: readonly string[], added: readonly string[]): string[] {
  const all = [...tags];
  for (const tag of added) if (tag !== '' && !hasTag(all, tag)) all.push(tag);
  return all;
}

/** Commas separate the tags being typed. */
export const tagsOf = ({ chosen, typing }: TypedTags): string[] =>
  withTags(
    chosen,
    typing.split(',').map((part) => part.trim()),
  );

/** Most used first, each as it was first spelt. */
export function tagsInUse(items: readonly Item[]): TagUse[] {
  const uses = new Map<string, TagUse>();
  for (const item of items) {
    for (const tag of item.tags) {
      const key = tag.toLowerCase();
      const use = uses.get(key);
      if (use) use.count += 1;
      else uses.set(key, { tag, count: 1 });
    }
  }
  return [...uses.values()].sort((a, b) => b.count - a.count || (a.tag < b.tag ? -1 : 1));
}

/** Those that start with what is being typed, then those that contain it. */
export function suggestTags(inUse: readonly TagUse[], { chosen, typing }: TypedTags): TagUse[] {
  const wanted = foldText(typing.trim());
  const starting: TagUse[] = [];
  const containing: TagUse[] = [];
  for (const use of inUse) {
    const place = foldText(use.tag).indexOf(wanted);
    if (place >= 0 && !hasTag(chosen, use.tag)) (place === 0 ? starting : containing).push(use);
  }
  return [...starting, ...containing];
}
