const randomDigit = () => crypto.getRandomValues(new Uint8Array(1))[0] % 16;

/** A version 4 UUID. A page served over plain HTTP has no `crypto.randomUUID`. */
export const newId = (): string =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) =>
    (place === 'x' ? randomDigit() : 8 + (randomDigit() % 4)).toString(16),
  );
