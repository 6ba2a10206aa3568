import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { isWorthRetrying } from '../api';

/**
 * A form of one field, checked by the schema that the server uses. `send` is called inside the tap itself, because a
 * browser starts audio only there. The text stays whatever goes wrong.
 */
export function useFieldForm<Value>(schema: z.ZodType<Value>, send: (value: Value) => Promise<unknown>, initial = '') {
  const [text, setText] = useState(initial);
  const [invalid, setInvalid] = useState<string>();
  const sending = useMutation({ mutationFn: (sent: Promise<unknown>) => sent });

  function submit() {
    if (sending.isPending) return;
    const parsed = schema.safeParse(text);
    setInvalid(parsed.error?.issues[0]?.message);
    if (parsed.success) sending.mutate(send(parsed.data));
  }

  function onChangeText(typed: string) {
    setText(typed);
    setInvalid(undefined);
    if (sending.isError) sending.reset();
  }

  return {
    field: { value: text, onChangeText, onSubmitEditing: submit, error: invalid ?? sending.error?.message },
    button: { onPress: submit, busy: sending.isPending, retrying: isWorthRetrying(sending.error) },
    error: sending.error,
  };
}
