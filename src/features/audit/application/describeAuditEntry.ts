import type { AuditAction, AuditedEntity, AuditEntry } from '@kosmark/domain';

const ENTITY_WORDING: Record<
  AuditedEntity,
  { createVerb: string; formatObject: (label: string) => string }
> = {
  project: { createVerb: 'created', formatObject: code => `project ${code}` },
  update: { createVerb: 'submitted', formatObject: percentage => `the ${percentage} update` },
  financial_entry: { createVerb: 'recorded', formatObject: refNo => `financial entry ${refNo}` },
  attachment: { createVerb: 'added', formatObject: fileName => `the document ${fileName}` },
  user: { createVerb: 'created', formatObject: name => `the account of ${name}` },
  hindrance: {
    createVerb: 'recorded',
    formatObject: cause => `a hindrance (${cause.toLowerCase()})`,
  },
  comment: {
    createVerb: 'wrote',
    formatObject: percentage => `a comment on the ${percentage} update`,
  },
};

/** `Meera Kulkarni approved the 40% update` */
export function describeAuditEntry({
  userName,
  action,
  entity,
  entityLabel,
}: Pick<AuditEntry, 'userName' | 'action' | 'entity' | 'entityLabel'>): string {
  const { createVerb, formatObject } = ENTITY_WORDING[entity];
  const object = formatObject(entityLabel);
  const predicates: Record<AuditAction, string> = {
    create: `${createVerb} ${object}`,
    edit: `changed ${object}`,
    delete: `deleted ${object}`,
    import: `imported ${object}`,
    approve: `approved ${object}`,
    return: `returned ${object}`,
    stall: `marked ${object} as stalled`,
    resume: `resumed ${object}`,
    close: `closed ${object}`,
    reopen: `reopened ${object}`,
    sign_in: 'signed in',
    lock: 'was locked out after five wrong passwords',
    change_password: 'chose a new password',
    reset_password: `reset the password of ${entityLabel}`,
  };
  return `${userName} ${predicates[action]}`;
}
