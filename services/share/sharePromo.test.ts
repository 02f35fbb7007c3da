import { requireNativeModule } from 'expo';
import { Platform, Share } from 'react-native';
import { createListeners } from '../listeners';
import { sharePromo } from './sharePromo';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  const sheetGives = (result) => jest.spyOn(Share, 'share').mockResolvedValue(result);

  test('the post is the fixed text and the App Store link, and Copy is not offered', async () => {
    sheetGives({ action: Share.dismissedAction, activityType: null });
    expect(await sharePromo()).toBe('cancelled');
    expect(Share.share).toHaveBeenCalledWith(
      { message: expect.stringMatching(/^Game Gear Search .+\. https:\/\/apps\.apple\.com\/app\/id\d+$/) },
      { excludedActivityTypes: expect.arrayContaining(['com.apple.UIKit.activity.CopyToPasteboard']) },
    );
  });

  test.each([
    ['com.apple.UIKit.activity.Message', 'shared'],
    ['com.apple.UIKit.activity.Mail', 'shared'],
    ['com.apple.UIKit.activity.AirDrop', 'shared'],
    ['org.example.social.ShareExtension', 'shared'],
    ['com.apple.UIKit.activity.CopyToPasteboard', 'keptOnDevice'],
    ['com.apple.UIKit.activity.Print', 'keptOnDevice'],
    ['com.apple.DocumentManagerUICore.SaveToFiles', 'keptOnDevice'],
    ['com.apple.mobilenotes.SharingExtension', 'keptOnDevice'],
    ['com.apple.mobilenotes.QuickNoteExtension', 'keptOnDevice'],
  ])('%s is %s', async (activityType, outcome) => {
    sheetGives({ action: Share.sharedAction, activityType });
    expect(await sharePromo()).toBe(outcome);
  });

  test('an error of the sheet is a failure', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No sheet'));
    expect(await sharePromo()).toBe('failed');
  });
});

describe('on Android', () => {
  const CHAT = 'org.example.chat/.ShareActivity';
  let choices, open;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    choices = createListeners();
    open = jest.fn(async () => undefined);
    requireNativeModule.mockReturnValue({ open, addListener: (_, hear) => ({ remove: choices.add(hear) }) });
  });

  test.each([
    [CHAT, 'shared'],
    [null, 'cancelled'],
    ['org.example.docs/.SendTextToClipboardActivity', 'keptOnDevice'],
  ])('choosing %s is %s', async (target, outcome) => {
    const sharing = sharePromo();
    choices.tell({ target });
    expect(await sharing).toBe(outcome);
    expect(open).toHaveBeenCalledWith(
      expect.stringContaining('https://play.google.com/store/apps/details?id='),
    );
  });

  test('a chooser that was dismissed earns nothing from the next one', async () => {
    const attempts = [sharePromo(), sharePromo()];
    choices.tell({ target: CHAT });
    expect(await Promise.all(attempts)).toEqual(['cancelled', 'shared']);
  });

  test('a chooser that cannot open, or a build without the module, is a failure', async () => {
    open.mockRejectedValue(new Error('No activity'));
    expect(await sharePromo()).toBe('failed');
    requireNativeModule.mockImplementation(() => {
      throw new Error('Cannot find native module');
    });
    expect(await sharePromo()).toBe('failed');
  });
});
