import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppInFront } from '@/hooks/useAppInFront';
import type { ScanFault } from '@/services/recognition/watchCamera';
import { palette } from '@/theme/tokens';
import { GuideFrame } from './GuideFrame';
import { LiveCamera } from './LiveCamera';

/** The rest of the screen is for the rows. */
const SHARE_OF_SCREEN = 0.42;

type Props = { mayRun: boolean; onFault: (fault: ScanFault) => void };

export function Viewfinder({ mayRun, onFault }: Props) {
  const { height } = useWindowDimensions();
  const focused = useIsFocused();
  const inFront = useAppInFront();
  return (
    <View style={[styles.viewfinder, { height: Math.round(height * SHARE_OF_SCREEN) }]}>
      {mayRun && focused && inFront ? <LiveCamera onFault={onFault} /> : <GuideFrame sight="off" />}
    </View>
  );
}

const styles = StyleSheet.create({ viewfinder: { overflow: 'hidden', backgroundColor: palette.slateDeep } });
