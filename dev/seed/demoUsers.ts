import type { Role } from '@kosmark/domain';

export interface DemoUser {
  name: string;
  email: string;
  role: Role;
}

function defineUser(name: string, role: Role): DemoUser {
  return { name, role, email: `${name.toLowerCase().replace(' ', '.')}@satara.example` };
}

export const DEMO_PASSWORD = 'kosmark-demo';

export const DEMO_LOGINS: Record<Role, DemoUser> = {
  field: defineUser('Anil Patil', 'field'),
  reviewer: defineUser('Meera Kulkarni', 'reviewer'),
  admin: defineUser('Sanjay Deshmukh', 'admin'),
  viewer: defineUser('Kavita Rao', 'viewer'),
};

export const FIELD_OFFICERS = {
  anil: DEMO_LOGINS.field,
  sneha: defineUser('Sneha Jadhav', 'field'),
  imran: defineUser('Imran Shaikh', 'field'),
  rohit: defineUser('Rohit Bhosale', 'field'),
  pooja: defineUser('Pooja Kamble', 'field'),
};

/** Has no projects, and still has the password that the administrator issued. */
export const NEW_OFFICER = defineUser('Nikhil More', 'field');
export const DISABLED_OFFICER = defineUser('Vasant Gaikwad', 'field');
