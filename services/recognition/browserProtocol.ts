// Shared by the page, its recognition worker and the web build.
import type { GameLanguage, Pixels, TextLine } from '@/core/scan/types';

export const ENGINE_FOLDER = 'recognition';
export const READER_SCRIPT = 'reader.js';
export const TESSERACT_SCRIPT = 'worker.min.js';

export type ReaderRequest = { picture: Pixels; language: GameLanguage };
export type ReaderReply = { lines: TextLine[] } | { error: string };
