import { songSearchSchema, type Song } from '@gcv/protocol';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { callApi } from '../../../api';
import { useSearchText } from '../../../hooks/useSearchText';
import { appleMusic } from '../../../services/appleMusic';

const FRESH_MS = 300_000;

/** An iPhone with access searches the rider's own store. Every other device, and a failure there, asks our server. */
async function findSongs(q: string, hasAccess: boolean): Promise<Song[]> {
  const found = hasAccess ? await appleMusic?.search(q).catch(() => undefined) : undefined;
  return found ?? (await callApi('searchSongs', { q })).songs;
}

export function useSongSearch(hasAccess: boolean) {
  const { text, setText, settled } = useSearchText();
  const { data, error } = songSearchSchema.safeParse({ q: settled });
  const results = useQuery({
    queryKey: ['songs', data?.q, hasAccess],
    queryFn: data ? () => findSongs(data.q, hasAccess) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: FRESH_MS,
  });
  return {
    text,
    setText,
    error: settled.trim() ? error?.issues[0]?.message : undefined,
    /** Undefined until there is something to search for. */
    results: data && text ? results : undefined,
  };
}
