import type { Frame, GameLanguage } from '@/core/scan/types';

/** A text recognition engine, for pictures as its platform's camera gives them. */
export type Recognizer<Picture> = {
  /** The frame's pixels can be read for as long as the picture is held. */
  recognize(picture: Picture, language: GameLanguage): Promise<Frame>;
  /** Drops an engine that has stopped working, so that the next picture starts a new one. */
  restart?(language: GameLanguage): void;
};
