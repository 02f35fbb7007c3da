import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { wilds } from '@/core/game/wilds';
import { decorationName, type Socket, type WornGear } from '@/core/sets/setLayout';
import { palette, space } from '@/theme/tokens';
import { Row } from '../common/Row';
import { Words } from '../common/Words';
import { SlotGlyphs } from '../gear/SlotGlyphs';
import { PLACE_LABELS } from '@/core/sets/gearLabels';
import { LabelledLine } from './LabelledLine';

type Props = { gear: WornGear; action?: ReactNode; children?: ReactNode };

const patternOf = (sockets: Socket[]) => ({
  slots: sockets.filter(({ kind }) => kind === 'armor').map(({ level }) => level),
  weaponSlots: sockets.filter(({ kind }) => kind === 'weapon').map(({ level }) => level),
});

/** One piece of gear and what goes in each of its slots. Children go under its name. */
export function SocketedGear({ gear, action, children }: Props) {
  const open = gear.sockets.filter(({ decorationId }) => decorationId === null);
  return (
    <View role="group" aria-label={PLACE_LABELS[gear.place]} style={styles.gear}>
      <View style={styles.fill}>
        <LabelledLine label={PLACE_LABELS[gear.place]}>
          <Words variant="strong">{gear.name}</Words>
          {children}
          {gear.sockets.map(
            (socket, at) =>
              socket.decorationId !== null && (
                <Row key={at}>
                  <SlotGlyphs {...patternOf([socket])} />
                  <Words style={styles.fill}>{decorationName(wilds, socket.decorationId)}</Words>
                </Row>
              ),
          )}
          {open.length > 0 && (
            <Row>
              <SlotGlyphs {...patternOf(open)} />
              <Words color="inkMuted">open</Words>
            </Row>
          )}
        </LabelledLine>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  gear: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  fill: { flex: 1 },
});
