import { timeOrdered } from '@booth/core/ids';
import { randomUUID } from 'expo-crypto';

export function newId(): string {
  return timeOrdered(randomUUID());
}

/** Wholly random, since the server spreads photos over folders by the start of their ids. */
export function newPhotoId(): string {
  return randomUUID();
}
