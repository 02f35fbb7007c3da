import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction } from '../common/IconAction';
import { ScreenFrame, type FrameProps } from '../common/ScreenFrame';

/** A page inside a screen, whose Back is the form's to decide. */
export function FormFrame({ onBack, ...props }: FrameProps & { onBack: () => void }) {
  const { bottom } = useSafeAreaInsets();
  const back = <IconAction icon="arrow-back" color="ink" label="Back" onPress={onBack} />;
  return <ScreenFrame {...props} leading={back} bottomInset={bottom} />;
}
