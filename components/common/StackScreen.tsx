import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '@/hooks/useGoBack';
import { IconAction } from './IconAction';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

export function StackScreen(props: FrameProps) {
  const goBack = useGoBack();
  const { bottom } = useSafeAreaInsets();
  const back = <IconAction icon="arrow-back" color="ink" label="Back" onPress={goBack} />;
  return <ScreenFrame {...props} leading={back} bottomInset={bottom} />;
}
