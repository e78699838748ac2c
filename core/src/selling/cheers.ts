/** Each of these must suit one sale and a whole statement alike. */
const cheers = [
  'Off to a new home!',
  'You have a good eye!',
  'Ring it up!',
  'Room for the next find!',
  'Somebody fell in love!',
  'The hunt paid off!',
  'A new chapter begins!',
  'Well picked, well sold!',
  'Wrap it up!',
  'Your booth is humming!',
  'Treasure, found twice!',
  'That’s how it’s done!',
] as const;

/** They come in turn, so none repeats until all have been seen. */
export function cheerAfter(previous: string | undefined): string {
  return cheers[cheers.findIndex((cheer) => cheer === previous) + 1] ?? cheers[0];
}
