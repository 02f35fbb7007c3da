import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Words } from './Words';

type Props = { icon: IconName; title: string; detail?: string; onPress: () => void; children?: ReactNode };

/** A row that opens something. Children go under the second line. */
export function ListRow({ icon, title, detail, onPress, children }: Props) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Words variant="subheading">{title}</Words>
        {detail ? <Words color="inkMuted">{detail}</Words> : null}
        {children}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, gap: 2 },
});
