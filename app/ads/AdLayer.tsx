export { Fragment as AdLayer } from 'react';
