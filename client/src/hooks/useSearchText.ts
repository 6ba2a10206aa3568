import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** A search field's text, and `settled`: the same text once the typing pauses. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [settled, setSettled] = useState('');
  const settle = useMemo(() => debounce(setSettled, TYPING_PAUSE_MS), []);
  useEffect(() => {
    settle(text);
    return settle.cancel;
  }, [settle, text]);
  return { text, setText, settled };
}
