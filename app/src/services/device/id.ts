const randomDigit = (from: number, count: number) =>
  (from + Math.floor(Math.random() * count)).toString(16);

/**
 * A version 4 UUID, to tell one request or file from another. Hermes has no
 * `crypto`, so it is unique but no secret.
 */
export const newId = (): string =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) =>
    place === 'x' ? randomDigit(0, 16) : randomDigit(8, 4),
  );
