// Native pictures and their cache files, each let go as soon as it has been used.
import { Directory, File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

/** An upright copy of a picture, which the caller releases. */
export async function renderPicture(
  source: Source,
  edit?: (context: ImageManipulatorContext) => void,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    edit?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export async function withJpegFile<Result>(
  picture: ImageRef,
  read: (file: File) => Promise<Result>,
): Promise<Result> {
  const { uri } = await picture.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
  const file = new File(uri);
  try {
    return await read(file);
  } finally {
    file.delete();
  }
}

/** Removes what is left when the app was killed in the middle of a frame. */
export function deleteLeftoverFiles(): void {
  const folder = new Directory(Paths.cache, 'ImageManipulator');
  if (folder.exists) folder.delete();
}
