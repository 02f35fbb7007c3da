import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Game Gear Search',
  slug: 'game-gear-search',
  version,
  orientation: 'portrait',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
