import type { StackConfig } from '../stack/config';
import { runQuery } from '../stack/database';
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
  await runQuery(
    config.databaseUrl,
    `WITH member AS (
       UPDATE users SET role = $3, workspace_id = (SELECT workspace_id FROM users WHERE id = $1)
       WHERE id = $2 RETURNING workspace_id
     )
     INSERT INTO department_members (workspace_id, user_id, department_id)
     SELECT workspace_id, $2, id FROM member JOIN departments USING (workspace_id) WHERE is_default`,
    [owner.id, member.id, role],
  );
  return member;
}

export async function seedTeam(config: StackConfig): Promise<SampleTeam> {
  const [owner, manager, agent] = SAMPLE_MEMBERS;
  const lena = await createOwner(config, owner.email);
  grantPlan(config, owner.email, 3);
  return {
    lena,
    marco: await addMember(config, lena, manager),
    aylin: await addMember(config, lena, agent),
  };
}
