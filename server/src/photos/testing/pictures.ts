import sharp from 'sharp';

export const plainPicture = (width = 800, height = 600, background = 'goldenrod') =>
  sharp({ create: { width, height, channels: 3, background } });

export function photoForm(file: Buffer, id?: string): FormData {
  const form = new FormData();
  if (id) form.append('id', id);
  form.append('file', new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
