import { runExpo } from './lib/expo';

runExpo('export --platform web --output-dir dist');
