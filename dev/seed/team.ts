import type { Invite } from '../../src/core/api/generated';
import type { StackConfig } from '../stack/config';
import { grantPlan } from '../stack/server';
import { createOwner, registerUser } from './accounts';
import type { SeededMember } from './accounts';

export const SAMPLE_MEMBERS = [
  { name: 'Lena Hofer', email: 'lena@studiolumen.example', role: 'owner' },
  { name: 'Marco Ricci', email: 'marco@studiolumen.example', role: 'manager' },
  { name: 'Aylin Demir', email: 'aylin@studiolumen.example', role: 'agent' },
] as const;

export type SampleTeam = Record<'lena' | 'marco' | 'aylin', SeededMember>;

/** Adds a member to the default department of `owner`'s workspace. */
export async function addMember(
  config: StackConfig,
  owner: SeededMember,
  { name, email, role }: { name: string; email: string; role: string },
): Promise<SeededMember> {
  const member = await registerUser(config, name, email);
  const { code } = await owner.api.post<Invite>('/invites', { email, role });
  await member.api.post('/invites/accept', { code });
  return member;
}

export async function seedTeam(config: StackConfig): Promise<SampleTeam> {
  const [owner, manager, agent] = SAMPLE_MEMBERS;
  const lena = await createOwner(config, owner.email);
  grantPlan(config, owner.email, 3);
  await lena.api.patch('/workspace', { address: 'Lindenhof 12, 1070 Vienna' });
  const marco = await addMember(config, lena, manager);
  const aylin = await addMember(config, lena, agent);
  await lena.api.post('/departments', {
    name: 'Hair',
    memberIds: [marco.id],
    permissions: { editCatalog: true, editPipeline: true },
  });
  await lena.api.post('/departments', { name: 'Beauty', memberIds: [aylin.id] });
  return { lena, marco, aylin };
}
