/** Returns the member's display name, or "Reader 3" by join order. */
export function getMemberName(t, member) {
  return member.displayName || t('common:unnamedMember', { number: member.turnOrder });
}
