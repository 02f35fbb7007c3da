import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** Never fails: a device that cannot vibrate loses nothing else. */
export function lightTap(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
