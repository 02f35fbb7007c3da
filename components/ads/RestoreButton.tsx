import { selectStoreTask } from '@/features/entitlement/slice';
import { useAppSelector } from '@/hooks/useStore';
import { ActionButton } from '../common/ActionButton';

export function RestoreButton({ onPress }: { onPress: () => void }) {
  const restoring = useAppSelector(selectStoreTask) === 'restore';
  return <ActionButton look="plain" size="small" label="Restore" busy={restoring} onPress={onPress} />;
}
