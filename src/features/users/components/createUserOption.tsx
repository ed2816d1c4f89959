import { ROLE_LABELS, type User } from '@kosmark/domain';
import { Avatar, type Option } from '../../../shared/ui';

export function createUserOption({ id, name, role, active }: User): Option<string> {
  return {
    value: id,
    label: name,
    description: active ? ROLE_LABELS[role] : 'Disabled',
    leading: <Avatar name={name} />,
  };
}
