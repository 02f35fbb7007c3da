import { wilds } from '@/core/game/wilds';
import { pieceName } from '@/core/sets/setLayout';
import { allowPiece } from '@/features/search/thunks';
import { useDeleteOnce } from '@/hooks/useDeleteOnce';
import { RemovableChip } from '../common/RemovableChip';

/** One chip for each piece, for the parent to lay out. */
export function ExcludedPieces({ pieceIds }: { pieceIds: string[] }) {
  const allow = useDeleteOnce(allowPiece);
  return pieceIds.map((id) => (
    <RemovableChip
      key={id}
      label={pieceName(wilds, id)}
      spokenLabel={`Allow ${pieceName(wilds, id)} again`}
      onRemove={() => allow(id)}
    />
  ));
}
