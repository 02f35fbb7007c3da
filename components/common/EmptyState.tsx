import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Panel } from './Panel';
import { Words } from './Words';

type Props = { icon: IconName; message: string; detail?: string; children?: ReactNode };

/** Children are the action that leads on from here. */
export function EmptyState({ icon, message, detail, children }: Props) {
  return (
    <Panel style={styles.panel}>
      <IconTile icon={icon} />
      <Words variant="subheading" style={styles.text}>
        {message}
      </Words>
      {detail ? (
        <Words color="inkMuted" style={styles.text}>
          {detail}
        </Words>
      ) : null}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.md, padding: space.xl },
  text: { textAlign: 'center' },
});
