/** On a phone, nothing but this running app writes its storage. */
export const watchOutsideWrites =
  (_onWritten: (key: string, text: string) => void): (() => void) =>
  () =>
    undefined;
