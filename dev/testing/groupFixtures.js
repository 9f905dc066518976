import { createGroup, createUser, joinGroup } from './api';

/** Creates a group with the admin Ayşe and the member Ali. */
export async function createFamily(settings) {
  const [admin, member] = [await createUser('Ayşe'), await createUser('Ali')];
  const group = await createGroup(admin, settings);
  await joinGroup(member, group);
  return { admin, member, group };
}
