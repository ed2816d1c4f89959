/** Percent-encoded model, operating system and app version, recorded in the audit log. */
export const DEVICE_HEADER = 'x-device';
