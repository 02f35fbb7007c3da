import { StyleSheet } from 'react-native';
import { selectStoreTask } from '@/features/entitlement/slice';
import { useProPrice } from '@/hooks/useProPrice';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { space } from '@/theme/tokens';
import { ActionButton } from '../common/ActionButton';
import { Words } from '../common/Words';

export function BuyButton({ onPress }: { onPress: () => void }) {
  const price = useProPrice();
  const { caveat } = useServices().billing;
  const buying = useAppSelector(selectStoreTask) === 'buyPro';
  const label = price ? `Buy Pro for ${price}` : 'Buy Pro';
  const notes = [price === null && 'The price shows when the store can be reached.', caveat].filter(Boolean);
  return (
    <>
      <ActionButton look="offer" label={label} busy={buying} onPress={onPress} style={styles.button} />
      {notes.length > 0 && (
        <Words variant="caption" color="onSlateMuted" style={styles.note}>
          {notes.join(' ')}
        </Words>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: space.xs }, note: { textAlign: 'center' } });
