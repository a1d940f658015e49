import { createOwner } from '../../../dev/seed/accounts';
import type { SeededMember } from '../../../dev/seed/accounts';
import { addMember } from '../../../dev/seed/team';
import type { Department, Workspace } from '../../../src/core/api/generated';
import { addAgent } from '../../support/accounts';
import { config, createEmail } from '../../support/fixtures';
import { mockServer } from '../../support/MockCustomer';

export type OversizedTeam = Awaited<ReturnType<typeof seedOversizedTeam>>;

export async function purchaseSeats({ id, api }: SeededMember, seats: number) {
  const workspace = await api.get<Workspace>('/workspace');
  const order = { store: 'app_store', seats, workspaceId: workspace.id };
  await api.post(
    '/subscription/purchases',
    await mockServer.post<object>(`/store/accounts/${id}/purchases`, order),
  );
}

/** A team with long names, an inactive member, an open invite and a pending downgrade. */
export async function seedOversizedTeam() {
  const owner = await createOwner(config, createEmail());
  const { api } = owner;
  await purchaseSeats(owner, 5);
  await api.patch('/me', { name: 'Maximiliane Freifrau von Hohenberg-Waldenstein' });
  await api.patch('/workspace', {
    name: 'Hohenberg-Waldenstein Hair, Skin & Wellness Atelier',
    address: 'Dr.-Karl-Lueger-Platz 128/Stiege 4/Top 17, 1010 Vienna',
  });
  const manager = await addMember(config, owner, {
    name: 'Venkatanarasimha Rajuvaripeta Subramanian',
    email: createEmail(),
    role: 'manager',
  });
  const agent = await addAgent(owner, 'Oluwadamilola Adebayo-Oyelaran Nascimento');
  const inactiveMember = await addAgent(owner, 'Konstantinos Papadimitrakopoulos');
  await api.post(`/users/${inactiveMember.id}/deactivate`);
  await api.post('/invites', {
    email: 'wilhelmina.vandenberghe@hohenberg-waldenstein.example',
    role: 'manager',
  });
  await purchaseSeats(owner, 3);
  // The sample history refers to these two departments by name.
  const department = await api.post<Department>('/departments', {
    name: 'Hair',
    memberIds: [manager.id],
    permissions: { editCatalog: true, editPipeline: true, viewReports: true },
  });
  await api.post('/departments', { name: 'Beauty', memberIds: [agent.id] });
  return { owner, manager, agent, inactiveMember, department };
}
