import { wilds } from '@/core/game/wilds';
import { pieceName } from '@/core/sets/setLayout';
import { allowPiece } from '@/features/search/thunks';
import { useSingleTap } from '@/hooks/useSingleTap';
import { RemovableChip } from '../common/RemovableChip';

/** One chip for each piece, for the parent to lay out. */
export function ExcludedPieces({ pieceIds }: { pieceIds: string[] }) {
  const allow = useSingleTap(allowPiece);
  return pieceIds.map((id) => (
    <RemovableChip
      key={id}
      label={pieceName(wilds, id)}
      spokenLabel={`Allow ${pieceName(wilds, id)} again`}
      onRemove={() => allow(id)}
    />
  ));
}
