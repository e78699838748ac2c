import { photoUrlsOf } from '@booth/core/photos';
import type { Item } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '@/components/IconDisc';
import { Photo } from '@/components/Photo';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/layout';
import { Thumbnails } from './Thumbnails';

/** Runs to the edges of the page. Draws nothing for an item with no photo. */
export function Gallery({ item }: { item: Item }) {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<string>();
  const urls = photoUrlsOf(item);
  const shown = urls.find((url) => url === chosen) ?? urls[0];
  if (!shown) return null;
  return (
    <>
      <Touchable
        aria-label={`Enlarge the photo of ${item.title}`}
        onPress={() => navigation.navigate('PhotoViewer', { urls, first: shown, title: item.title })}
        style={styles.edgeToEdge}
      >
        <Photo url={shown} size="full" style={styles.photo} />
        <View style={styles.enlarge}>
          <IconDisc icon="expand-outline" size={36} />
        </View>
      </Touchable>
      {urls.length > 1 && <Thumbnails urls={urls} shown={shown} onShow={setChosen} />}
    </>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.gutter, marginTop: -space.gutter },
  photo: { width: '100%', aspectRatio: 5 / 4, maxHeight: 440, borderRadius: 0 },
  enlarge: { position: 'absolute', right: space.md, bottom: space.md },
});
