import { Share } from 'react-native';
import { openChooser } from '@/modules/share-chooser';
import { readStoreSettings } from '../storeSettings';

export type ShareOutcome = 'shared' | 'cancelled' | 'keptOnDevice' | 'unsupported' | 'failed';

const PROMO_TEXT =
  'Game Gear Search finds the best armor set for the skills you want, and the charm to hunt when none fits.';

/** These report completion on iOS, though the text reaches no one. */
const IOS_LOCAL_ACTIVITIES = [
  'com.apple.UIKit.activity.CopyToPasteboard',
  'com.apple.UIKit.activity.Print',
  'com.apple.UIKit.activity.SaveToCameraRoll',
  'com.apple.UIKit.activity.AddToReadingList',
  'com.apple.UIKit.activity.AssignToContact',
  'com.apple.UIKit.activity.OpenInIBooks',
  'com.apple.UIKit.activity.MarkupAsPDF',
  'com.apple.DocumentManagerUICore.SaveToFiles',
  'com.apple.CloudDocsUI.AddToiCloudDrive',
  'com.apple.mobilenotes.SharingExtension',
  'com.apple.reminders.sharingextension',
  'com.apple.reminders.RemindersEditorExtension',
];

/** iOS ignores the exclusion of some, and renames others between versions. */
const LOCAL_TARGET =
  /pasteboard|clipboard|^com\.apple\..*(copy|save|notes|reminders|journal|freeform|shortcuts)/i;

const outcomeFor = (target: string): ShareOutcome =>
  IOS_LOCAL_ACTIVITIES.includes(target) || LOCAL_TARGET.test(target) ? 'keptOnDevice' : 'shared';

async function shareOnIos(message: string): Promise<ShareOutcome> {
  const result = await Share.share({ message }, { excludedActivityTypes: IOS_LOCAL_ACTIVITIES });
  return result.action === Share.sharedAction ? outcomeFor(result.activityType ?? '') : 'cancelled';
}

/** React Native's Share reports success on Android as soon as the chooser opens. */
async function shareOnAndroid(message: string): Promise<ShareOutcome> {
  const target = await openChooser(message);
  return target === null ? 'cancelled' : outcomeFor(target);
}

async function shareInBrowser(message: string): Promise<ShareOutcome> {
  if (!navigator.share) return 'unsupported';
  try {
    await Share.share({ message });
    return 'shared';
  } catch (error) {
    if ((error as Error).name === 'AbortError') return 'cancelled';
    throw error;
  }
}

/** Takes no argument, so no user data can get into the post. After a cancel it may never settle. */
export function sharePromo(): Promise<ShareOutcome> {
  const { platform, link } = readStoreSettings();
  const share = { ios: shareOnIos, android: shareOnAndroid, web: shareInBrowser }[platform];
  return share(`${PROMO_TEXT} ${link}`).catch(() => 'failed');
}
