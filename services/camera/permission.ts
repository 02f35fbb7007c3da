import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

const granted = (answer: Promise<{ granted: boolean }>): Promise<boolean> =>
  answer.then(
    (permission) => permission.granted,
    () => false,
  );

export const isCameraAllowed = (): Promise<boolean> => granted(Camera.getCameraPermissionsAsync());

/** Shows the system's question, if the system still allows it to be asked. */
export const askForCamera = async (): Promise<boolean> =>
  (await isCameraAllowed()) || granted(Camera.requestCameraPermissionsAsync());

/** False where the app cannot open them, as in a browser. */
export async function openSettings(): Promise<boolean> {
  try {
    await Linking.openSettings();
    return true;
  } catch {
    return false;
  }
}
