import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Words } from '../common/Words';

type Props = { icon: IconName; tone?: Tone; title: string; detail: string };

export function OfferHeading({ icon, tone, title, detail }: Props) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Words variant="subheading">{title}</Words>
        <Words color="inkMuted">{detail}</Words>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
