import type { RefObject } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { InputHandle } from '@/components/InputBox';
import { MoneyField } from '@/components/MoneyField';
import { Notice } from '@/components/Notice';
import { Photo } from '@/components/Photo';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/layout';
import type { PhotoTaking } from '@/features/items/usePhotoTaking';
import { themedStyles } from '@/hooks/useTheme';
import type { NextFind } from './useNextFind';

interface NextFindCardProps {
  find: NextFind;
  camera: PhotoTaking;
  titleRef: RefObject<InputHandle | null>;
  onNext: () => void;
}

export function NextFindCard({ find, camera, titleRef, onNext }: NextFindCardProps) {
  const styles = useStyles();
  const { values, change } = find;
  const { title: titleError, priceCents: priceError, ...otherErrors } = find.errors;
  const [otherError] = Object.values(otherErrors);
  const { take, isBusy, notice } = camera;

  async function openCamera() {
    await change({ title: values.title });
    await take('camera');
  }

  return (
    <Card>
      <View style={styles.columns}>
        <Stack gap="xs" style={styles.photoColumn}>
          <Touchable
            aria-label={values.photoUrl ? 'Retake photo' : 'Take photo'}
            disabled={isBusy}
            onPress={openCamera}
            style={styles.camera}
          >
            {isBusy ? (
              <ActivityIndicator aria-hidden />
            ) : values.photoUrl ? (
              <Photo url={values.photoUrl} style={styles.photo} />
            ) : (
              <>
                <Icon name="camera" size={36} color="primary" />
                <Text variant="label" color="primary" align="center">
                  Take photo
                </Text>
              </>
            )}
          </Touchable>
          <Button
            label="Library"
            spokenLabel="Choose a photo from the library"
            variant="plain"
            size="small"
            disabled={isBusy}
            onPress={() => take('library')}
          />
        </Stack>
        <Stack gap="sm" style={styles.fields}>
          <TextField
            ref={titleRef}
            label="Title"
            placeholder="A few words"
            value={values.title}
            error={titleError}
            onChangeText={(title) => change({ title })}
            onSubmitEditing={onNext}
            submitBehavior="submit"
            blurOnSubmit={false}
            enterKeyHint="next"
            autoComplete="off"
          />
          <MoneyField
            label="Price (optional)"
            value={values.price}
            error={priceError}
            onChangeText={(price) => change({ price })}
            onSubmitEditing={onNext}
          />
        </Stack>
      </View>
      {notice}
      {otherError && <Notice tone="red" message={otherError} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  columns: { flexDirection: 'row', gap: space.md },
  photoColumn: { width: '34%', maxWidth: 150 },
  camera: {
    flexGrow: 1,
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.button,
    borderColor: colors.fieldBorder,
    backgroundColor: tones.primary.ground,
  },
  photo: { position: 'absolute', top: -2, right: -2, bottom: -2, left: -2 },
  fields: { flex: 1 },
}));
