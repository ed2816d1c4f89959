import type { User } from '@kosmark/domain';
import { useStore } from 'zustand';
import { SessionManager } from '../infrastructure';
import { useService } from './useService';

export function useCurrentUser(): User {
  const user = useStore(useService(SessionManager).store, state => state.user);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}
