import { buildAccessToken } from '../../../dev/mock-server/meta/credentials';
import { createOwner, registerUser, SAMPLE_PASSWORD } from '../../../dev/seed/accounts';
import { SAMPLE_MEMBERS } from '../../../dev/seed/team';
import { ApiClient } from '../../../dev/stack/ApiClient';
import { grantPlan } from '../../../dev/stack/server';
import type { Account, AuthResponse } from '../../../src/core/api/generated';
import { addAgent } from '../../support/accounts';
import { config, createEmail } from '../../support/fixtures';
import { createCustomerOn } from '../../support/messaging';
import { mockServer } from '../../support/MockCustomer';
import { seedOversizedRecords } from './oversizedRecords';
import { purchaseSeats, seedOversizedTeam } from './oversizedTeam';

async function loadSession({ api }: { api: ApiClient }) {
  return { token: api.token, account: await api.get<Account>('/me') };
}

async function signInSampleOwner() {
  const { token } = await new ApiClient(config.serverUrl).post<AuthResponse>('/auth/login', {
    email: SAMPLE_MEMBERS[0].email,
    password: SAMPLE_PASSWORD,
  });
  return { api: new ApiClient(config.serverUrl, token) };
}

async function createEmptyWorkspace() {
  const owner = await createOwner(config, createEmail());
  grantPlan(config, owner.email, 3);
  return owner;
}

/** The renewal has failed, and so has the token of the only channel. */
async function createOverdueWorkspace() {
  const owner = await createOwner(config, createEmail());
  await purchaseSeats(owner, 1);
  const customer = await createCustomerOn(owner, 'messenger');
  await mockServer.post('/customer/expired-tokens', {
    token: buildAccessToken(customer.accountId),
  });
  await customer.sendText('How much is a haircut?');
  await mockServer.post(`/store/accounts/${owner.id}`, { status: 'grace' });
  return owner;
}

async function createExpiredWorkspace() {
  const owner = await createEmptyWorkspace();
  const agent = await addAgent(owner);
  await (await createCustomerOn(owner, 'whatsapp')).sendText('Are you open today?');
  grantPlan(config, owner.email, 3, 0);
  return { owner, agent };
}

/** `owner`, `agent` and `records` belong to a workspace with long names and large amounts. */
export async function seedScenes() {
  const team = await seedOversizedTeam();
  const expired = await createExpiredWorkspace();
  return {
    records: await seedOversizedRecords(team),
    sessions: {
      owner: await loadSession(team.owner),
      agent: await loadSession(team.agent),
      sampleOwner: await loadSession(await signInSampleOwner()),
      emptyOwner: await loadSession(await createEmptyWorkspace()),
      overdueOwner: await loadSession(await createOverdueWorkspace()),
      expiredOwner: await loadSession(expired.owner),
      expiredAgent: await loadSession(expired.agent),
      ownerWithoutPlan: await loadSession(await createOwner(config, createEmail())),
      userWithoutWorkspace: await loadSession(
        await registerUser(config, 'Lena Hofer', createEmail()),
      ),
    },
  };
}

export type SceneData = Awaited<ReturnType<typeof seedScenes>>;
