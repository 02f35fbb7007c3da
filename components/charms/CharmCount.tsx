import { StyleSheet } from 'react-native';
import { ActionButton } from '../common/ActionButton';
import { Row } from '../common/Row';
import { Words } from '../common/Words';

/** `onClear` is given while a search or filter is on. */
type Props = { shown: number; total: number; onClear?: () => void };

export function CharmCount({ shown, total, onClear }: Props) {
  const all = `${total} ${total === 1 ? 'charm' : 'charms'}`;
  return (
    <Row wrap style={styles.row}>
      <Words aria-live="polite" variant="label" color="inkMuted">
        {onClear ? `${shown} of ${all}` : all}
      </Words>
      {onClear && <ActionButton look="plain" size="small" label="Show all" onPress={onClear} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
