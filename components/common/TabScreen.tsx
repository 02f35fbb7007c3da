import { AdButton } from '../ads/AdButton';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

export function TabScreen(props: FrameProps) {
  return <ScreenFrame {...props} leading={<AdButton />} />;
}
