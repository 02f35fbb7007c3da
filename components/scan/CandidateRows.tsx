import type { ReactElement } from 'react';
import type { Candidate } from '@/core/scan/candidates/candidate';
import type { ReviewedRow } from '@/core/scan/candidates/review';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { CandidateRow } from './CandidateRow';

type Props = { rows: ReviewedRow[]; header: ReactElement | null; onEdit: (candidate: Candidate) => void };

const howToScan = (
  <EmptyState
    icon="tv-outline"
    message="Charms appear here"
    detail="Choose your game's language above, then aim at a charm's panel. Move the cursor on once its row appears."
  />
);

export function CandidateRows({ rows, header, onEdit }: Props) {
  return (
    <CardList
      data={rows}
      keyExtractor={({ candidate }) => String(candidate.id)}
      renderItem={({ item }) => <CandidateRow {...item} onEdit={onEdit} />}
      ListHeaderComponent={header}
      ListEmptyComponent={header ? null : howToScan}
    />
  );
}
