import { useSessionStore } from '../stores/sessionStore';

export function useUserId(): string {
  const userId = useSessionStore((session) => session.user?.id);
  if (userId === undefined) throw new Error('useUserId requires a signed-in user');
  return userId;
}
