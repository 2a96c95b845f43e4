import type { Member } from '@/api';

/** A person has no display name until their first sign-in. */
export function getMemberName({
  displayName,
  email,
}: Pick<Member, 'displayName' | 'email'>): string {
  return displayName ?? email;
}
