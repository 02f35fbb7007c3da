import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction } from './IconAction';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

export function StackScreen(props: FrameProps) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const back = <IconAction icon="arrow-back" color="ink" label="Back" onPress={() => navigation.goBack()} />;
  return <ScreenFrame {...props} leading={back} bottomInset={bottom} />;
}
