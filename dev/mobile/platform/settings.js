/**
 * `{ serverUrl, position, locationPermission, notificationPermission, token }`, all optional.
 * Tests set it before the app loads. Setting `tyariDev.position` later, in the browser's console
 * too, moves the phone.
 */
export const devSettings = (globalThis.tyariDev ??= {});

export const serverUrl = devSettings.serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL;
