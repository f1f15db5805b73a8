/** The one place where the server reads the time. */
export const now = () => Date.now();
