import { photoIdOf, thumbUrlOf } from '@booth/core/photos';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { localPhotoUri } from './photoFiles';
import { serverUrl } from './serverUrl';
import { useRetries } from './useRetries';

export interface PhotoImageProps {
  url: string;
  size: 'thumb' | 'full';
  fit: 'cover' | 'contain';
  token: string | undefined;
}

/** Fills its parent with the photo: this phone's own file, else the disk cache, else the server. */
export function PhotoImage({ url, size, fit, token }: PhotoImageProps) {
  const { attempt, onFailure } = useRetries(url);
  const local = localPhotoUri(photoIdOf(url));
  const headers = { Authorization: `Bearer ${token}` };
  const remote = (path: string) => ({ uri: serverUrl + path, headers, cacheKey: path });
  const thumb = remote(thumbUrlOf(url));
  return (
    <Image
      key={attempt}
      onError={onFailure}
      source={local ? { uri: local } : size === 'thumb' ? thumb : remote(url)}
      placeholder={!local && size === 'full' ? thumb : undefined}
      contentFit={fit}
      placeholderContentFit={fit}
      cachePolicy="memory-disk"
      recyclingKey={url}
      style={StyleSheet.absoluteFill}
    />
  );
}
