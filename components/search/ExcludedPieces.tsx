import { wilds } from '@/core/game/wilds';
import { pieceName } from '@/core/sets/setLayout';
import { pieceAllowed } from '@/features/search/slice';
import { useAppDispatch } from '@/hooks/useStore';
import { RemovableChip } from '../common/RemovableChip';

/** One chip for each piece, for the parent to lay out. */
export function ExcludedPieces({ pieceIds }: { pieceIds: string[] }) {
  const dispatch = useAppDispatch();
  return pieceIds.map((id) => (
    <RemovableChip
      key={id}
      label={pieceName(wilds, id)}
      spokenLabel={`Allow ${pieceName(wilds, id)} again`}
      onRemove={() => dispatch(pieceAllowed(id))}
    />
  ));
}
