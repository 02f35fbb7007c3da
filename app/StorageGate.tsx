export { Fragment as StorageGate } from 'react';
