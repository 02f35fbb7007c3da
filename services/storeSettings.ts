import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const platformSchema = z.enum(['ios', 'android', 'web']);

const settingsSchema = z.object({
  proProductId: z.string(),
  links: z.record(platformSchema, z.string()),
  sharePerk: z.record(platformSchema, z.boolean()),
});

export type StoreSettings = z.infer<typeof settingsSchema>;

/** What app.config.ts sets for this platform. */
export function readStoreSettings() {
  const { proProductId, links, sharePerk } = settingsSchema.parse(Constants.expoConfig?.extra?.store);
  const platform = platformSchema.parse(Platform.OS);
  return { platform, proProductId, link: links[platform], sharePerkOffered: sharePerk[platform] };
}
