import type { Song } from '@gcv/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { Section } from '../../../components/Card';
import { Empty, LoadFailed, Loading } from '../../../components/States';
import { FoundSongRow } from './SongRows';

export function SearchResults({ results }: { results: UseQueryResult<Song[]> }) {
  if (results.isError) return <LoadFailed error={results.error} onRetry={results.refetch} />;
  if (!results.data) return <Loading label="Searching" />;
  if (results.data.length === 0)
    return <Empty icon={SearchX} title="No songs found" hint="Try another title or artist." />;
  return (
    <Section title="Songs found">
      {results.data.map((song) => (
        <FoundSongRow key={song.catalogSongId} song={song} />
      ))}
    </Section>
  );
}
