import { isInStock } from '@booth/core/stock';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useRow } from '@/hooks/useBooks';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRefusalOf } from '@/hooks/useSync';
import { useItemChanges } from '../actions/useItemChanges';
import { BoothDestination } from '../BoothDestination';
import { MainFields, mainFieldNames } from './MainFields';
import { MoreFields, moreFieldNames } from './MoreFields';
import { useItemForm, type ItemFormSubject } from './useItemForm';
import { useItemPhotos } from './useItemPhotos';

export function ItemEditor(subject: ItemFormSubject) {
  const { item, original } = subject;
  const navigation = useNavigation();
  const { form, asksForBooth, save } = useItemForm(subject);
  const { values, errors } = form;
  const photos = useItemPhotos(form, item);
  const booth = useRow('booths', values.boothId);
  const refusal = useRefusalOf(item?.id);
  const allowLeaving = useLeaveGuard(form.isDirty, form.discard);

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  const changes = useItemChanges(item ? [item] : [], () => {
    form.discard();
    leave();
  });

  const topFields = asksForBooth ? ['boothId', ...mainFieldNames] : mainFieldNames;
  const faults = Object.keys(errors);
  // A fault further down, or one of no field, is repeated beside Save, where the vendor is looking.
  const fartherFault = faults.find((name) => !topFields.includes(name));
  const hasTopFault = faults.some((name) => topFields.includes(name));
  const page = useRef<ScrollView>(null);

  const saveAndLeave = () =>
    save(() => {
      leave();
      showToast({ message: `${item ? 'Saved' : 'Added'} “${values.title.trim()}”` });
    });

  useEffect(() => {
    if (hasTopFault) page.current?.scrollTo({ y: 0 });
  }, [hasTopFault]);

  return (
    <Screen
      title={item ? 'Edit item' : original ? 'Duplicate item' : 'Add item'}
      subtitle={booth?.name}
      scrollRef={page}
      footer={
        <>
          {fartherFault && (
            <Notice
              tone="red"
              message={
                moreFieldNames.includes(fartherFault)
                  ? 'Not saved yet. Check the field marked under More details.'
                  : (errors[fartherFault] ?? '')
              }
            />
          )}
          <Button label="Save" busy={form.isSaving || photos.isBusy} onPress={saveAndLeave} />
        </>
      }
    >
      {refusal && <Notice tone="red" title="This did not sync" message={refusal} />}
      {form.wasRestored && (
        <Notice
          message="Here is what you had entered."
          action={{ label: 'Start over', onPress: form.discard }}
        />
      )}
      {asksForBooth && (
        <BoothDestination
          value={values.boothId}
          error={errors.boothId}
          onChange={(boothId) => form.change({ boothId })}
        />
      )}
      <MainFields form={form} item={item} photos={photos} />
      <MoreFields form={form} item={item} />
      {item && isInStock(item) && (
        <Button
          label="Remove"
          icon="archive-outline"
          variant="plainDanger"
          onPress={() => changes.remove(null)}
        />
      )}
    </Screen>
  );
}
