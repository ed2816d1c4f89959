/** `assigned` and `unassigned` hold the expected outcomes in the order of `ROLES`. */
function definePolicy(assigned, unassigned = assigned, anonymous = 401) {
  return { assigned, unassigned, anonymous };
}

export const ROLES = ['field', 'reviewer', 'admin', 'viewer'];

// An outcome is `ok`, an error status, or `omitted` for a success that excludes the project.
export const PUBLIC = definePolicy(['ok', 'ok', 'ok', 'ok'], undefined, 'ok');
export const SIGNED_IN = definePolicy(['ok', 'ok', 'ok', 'ok']);
export const ADMINS = definePolicy([403, 403, 'ok', 403]);
export const WRITERS = definePolicy(['ok', 'ok', 'ok', 403]);
export const UPLOADER_ONLY = definePolicy([404, 404, 404, 404]);
export const RECIPIENTS = definePolicy(['ok', 'ok', 'ok', 'ok'], Array(4).fill('omitted'));
export const READERS = definePolicy(['ok', 'ok', 'ok', 'ok'], [404, 'ok', 'ok', 'ok']);
export const LIST_READERS = definePolicy(['ok', 'ok', 'ok', 'ok'], ['omitted', 'ok', 'ok', 'ok']);
export const ASSIGNED_WRITERS = definePolicy(['ok', 'ok', 'ok', 403], [404, 403, 403, 403]);
export const CONTRIBUTORS = definePolicy(['ok', 'ok', 'ok', 403], [404, 'ok', 'ok', 403]);
export const OFFICE = definePolicy([403, 'ok', 'ok', 403], [404, 'ok', 'ok', 403]);
export const PROJECT_ADMINS = definePolicy([403, 403, 'ok', 403], [404, 403, 'ok', 403]);
