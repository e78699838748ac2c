import { limits } from '@booth/core/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Field } from '@/components/Field';
import { Photo } from '@/components/Photo';
import { Pill } from '@/components/Pill';
import { Inline } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/layout';
import type { ItemPhotos } from './useItemPhotos';

export function PhotoEditor({ photos }: { photos: ItemPhotos }) {
  const { urls, error, isBusy, notice, add } = photos;
  const [openUrl, setOpenUrl] = useState<string | null>(null);

  return (
    <Field
      label={urls.length > 0 ? `Photos (${urls.length} of ${limits.photosPerItem})` : 'Photos'}
      error={error}
    >
      {urls.length > 0 && (
        <Inline style={styles.photos}>
          {urls.map((url, index) => (
            <Touchable
              key={url}
              aria-label={index === 0 ? 'Cover photo' : `Photo ${index + 1}`}
              onPress={() => setOpenUrl(url)}
            >
              <Photo url={url} style={styles.photo} />
              {index === 0 && (
                <View style={styles.cover}>
                  <Pill label="Cover" tone="primary" />
                </View>
              )}
            </Touchable>
          ))}
        </Inline>
      )}
      {urls.length < limits.photosPerItem && (
        <Columns minWidth={110}>
          <Button
            label="Camera"
            spokenLabel="Take a photo with the camera"
            icon="camera-outline"
            variant="outline"
            disabled={isBusy}
            onPress={() => add('camera')}
          />
          <Button
            label="Library"
            spokenLabel="Choose a photo from the library"
            icon="images-outline"
            variant="outline"
            disabled={isBusy}
            onPress={() => add('library')}
          />
        </Columns>
      )}
      {notice}
      {openUrl && (
        <ActionSheet
          title="Photo"
          onClose={() => setOpenUrl(null)}
          actions={[
            openUrl !== urls[0] && {
              title: 'Make it the cover',
              icon: 'star-outline',
              tone: 'accent',
              onPress: () => photos.makeCover(openUrl),
            },
            {
              title: 'Delete photo',
              icon: 'trash-outline',
              tone: 'red',
              onPress: () => photos.drop(openUrl),
            },
          ]}
        >
          <Photo url={openUrl} size="full" fit="contain" style={styles.preview} />
        </ActionSheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  photos: { marginBottom: space.xs },
  photo: { width: 102, height: 102 },
  cover: { position: 'absolute', left: space.xs, bottom: space.xs },
  preview: { height: 260 },
});
