import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '@/hooks/useGoBack';
import { IconAction } from './IconAction';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

/** `onBack` is for a page inside a screen, whose Back is that screen's to decide. */
export function StackScreen({ onBack, ...props }: FrameProps & { onBack?: () => void }) {
  const goBack = useGoBack();
  const { bottom } = useSafeAreaInsets();
  const back = <IconAction icon="arrow-back" color="ink" label="Back" onPress={onBack ?? goBack} />;
  return <ScreenFrame {...props} leading={back} bottomInset={bottom} />;
}
