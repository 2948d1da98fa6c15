/** A native module's rejection, as React Native hands it to JavaScript. */
export function nativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}
