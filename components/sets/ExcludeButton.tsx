import { StyleSheet } from 'react-native';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Words } from '../common/Words';

export function ExcludeButton({ pieceName, onPress }: { pieceName: string; onPress: () => void }) {
  return (
    <Touchable aria-label={`Exclude ${pieceName}`} onPress={onPress} style={styles.button}>
      <Icon name="ban-outline" size={18} />
      <Words variant="caption" color="inkMuted">
        Exclude
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
