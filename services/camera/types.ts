import type { Ref } from 'react';

/** A picture, held until it is released. */
export type Shot<Picture> = { picture: Picture; release(): void };

export type Camera<Picture> = {
  /** Waits for the camera to start, and rejects if it cannot. Take one picture at a time. */
  takePicture(): Promise<Shot<Picture>>;
};

/** The camera runs for as long as its feed is mounted. */
export type CameraFeedProps<Picture> = { ref: Ref<Camera<Picture>> };
