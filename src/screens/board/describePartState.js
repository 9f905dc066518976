/** Returns who has `part`, such as "taken by Ali". `ownerName` is absent for a former member. */
export function describePartState(t, part, { isOwn, ownerName }) {
  if (part.state === 'open') return t('groups:part.open');
  if (isOwn) return t(`groups:part.${part.state}ByYou`);
  if (!ownerName) return t('groups:part.readByFormerMember');
  return t(`groups:part.${part.state}By`, { name: ownerName });
}
