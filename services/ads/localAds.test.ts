import { testAdProviderContract } from '@/testing/adProviderContract';
import { createLocalAds } from './localAds';

testAdProviderContract(({ fill }) => ({
  provider: createLocalAds(fill ? undefined : () => Promise.reject(new Error('No fill'))),
}));
