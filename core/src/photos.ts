import type { Item } from './records';

const photoPath = '/photos/';

export const photoUrlOf = (photoId: string): string => photoPath + photoId;

export const photoIdOf = (photoUrl: string): string => photoUrl.slice(photoPath.length);

export const thumbUrlOf = (photoUrl: string): string => `${photoUrl}?size=thumb`;

/** The cover first. */
export const photoUrlsOf = (item: Pick<Item, 'photoUrl' | 'morePhotoUrls'>): string[] =>
  item.photoUrl ? [item.photoUrl, ...item.morePhotoUrls] : item.morePhotoUrls;
