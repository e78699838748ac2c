import { useState } from 'react';
import { newId } from '@/lib/device/newId';
import { FieldReader, type FieldErrors } from '@/lib/forms/fieldReader';
import type { MallRequest } from '@/services/mall';
import { useMallSend } from './useMallSend';

/**
 * Values are named as in the request's body, so that the server's refusal lands beside its field.
 * `id` is for the record that the form creates, and holds across retries so that there is never a second one.
 */
export function useMallForm<Values extends object, Data>(
  initial: Values,
  build: (values: Values, read: FieldReader, id: string) => MallRequest<Data>,
  onSaved: (data: Data) => void,
) {
  const { send, isBusy } = useMallSend();
  const [id] = useState(newId);
  const [opened] = useState(initial);
  const [values, setValues] = useState(opened);
  const [errors, setErrors] = useState<FieldErrors>({});

  async function submit() {
    const read = new FieldReader();
    const request = build(values, read, id);
    setErrors(read.errors);
    if (Object.keys(read.errors).length > 0) return;
    const reply = await send(request);
    if (!reply) return;
    if (reply.ok) return onSaved(reply.data);
    const shownAt = reply.field && reply.field in values ? reply.field : 'form';
    setErrors({ [shownAt]: reply.message });
  }

  function choice<Name extends keyof Values & string>(name: Name) {
    function onChange(value: Values[Name]) {
      setValues((earlier) => ({ ...earlier, [name]: value }));
      setErrors((earlier) => ({ ...earlier, [name]: undefined }));
    }
    return { value: values[name], error: errors[name], onChange };
  }

  function text<Name extends keyof Values & string>(name: Name) {
    const { onChange, ...field } = choice(name);
    return { ...field, onChangeText: onChange };
  }

  return { values, isDirty: values !== opened, problem: errors.form, isBusy, submit, choice, text };
}
