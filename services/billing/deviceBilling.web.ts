import { browserSwitch } from '../browserSwitch';
import { createStandInBilling } from './standInBilling';

export const deviceBilling = createStandInBilling(() =>
  navigator.onLine ? browserSwitch('store') : 'offline',
);
