import { randomUUID } from 'node:crypto';

import moment from 'moment-timezone';

import type { Channel, Department, Stage, Workspace } from '../../../src/core/api/generated';
import type { SampleTeam } from '../team';
import { BEAUTY_SERVICES, MINUTE_MS } from './enquiries';
import type { Enquiry } from './enquiries';

interface Studio {
  workspace: Workspace;
  team: SampleTeam;
  channels: Channel[];
  departments: Department[];
  stages: Stage[];
}

/** The foreign keys that the rows of one customer share. A table ignores those that it lacks. */
type ForeignKeys = Record<
  `${'workspace' | 'customer' | 'identity' | 'conversation' | 'channel' | 'department'}_id`,
  string | undefined
>;

/** In insertion order. */
type Tables = Record<
  'customers' | 'customer_identities' | 'conversations' | 'messages' | 'deals' | 'appointments',
  Record<string, unknown>[]
>;

const PLATFORM_CYCLE = [
  'whatsapp',
  'instagram',
  'whatsapp',
  'messenger',
  'whatsapp',
  'instagram',
  'whatsapp',
];

/** A version 7 UUID, because lists that sort by id expect creation order. */
function createId(time: number): string {
  const timeDigits = time.toString(16).padStart(12, '0');
  return `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7${randomUUID().slice(15)}`;
}

function findDepartmentId({ departments }: Studio, { item }: Enquiry) {
  const departmentName = BEAUTY_SERVICES.includes(item.name.en ?? '') ? 'Beauty' : 'Hair';
  return departments.find(({ name }) => name === departmentName)?.id;
}

function addCustomer(tables: Tables, studio: Studio, enquiry: Enquiry): ForeignKeys {
  const { askedAt, customerName } = enquiry;
  const index = tables.customers.length;
  const platform = PLATFORM_CYCLE[index % PLATFORM_CYCLE.length];
  const channel = studio.channels.find(candidate => candidate.platform === platform);
  const externalId = String(436_605_551_000 + index);
  const whatsAppId = platform === 'whatsapp' ? externalId : null;
  const keys = {
    workspace_id: studio.workspace.id,
    customer_id: createId(askedAt),
    identity_id: createId(askedAt),
    conversation_id: createId(askedAt),
    channel_id: channel?.id,
    department_id: findDepartmentId(studio, enquiry),
  };
  tables.customers.push({
    ...keys,
    id: keys.customer_id,
    name: customerName,
    phone: whatsAppId && `+${whatsAppId}`,
    language: 'en',
    created_at: new Date(askedAt),
  });
  tables.customer_identities.push({
    ...keys,
    id: keys.identity_id,
    platform,
    scope: channel?.externalId,
    external_id: externalId,
    whatsapp_id: whatsAppId,
  });
  tables.conversations.push({
    ...keys,
    id: keys.conversation_id,
    status: 'closed',
    last_message_at: new Date(askedAt),
    first_inbound_at: new Date(askedAt),
    first_response_at: new Date(enquiry.aiReplyAt),
  });
  return keys;
}

function addMessages(tables: Tables, studio: Studio, enquiry: Enquiry, keys: ForeignKeys) {
  const { item, handoff, memberReplyAt, appointmentStartAt } = enquiry;
  const authorColumns = {
    customer: { direction: 'in', origin: 'platform', author_id: null },
    ai: { direction: 'out', origin: 'assistant', author_id: null },
    member: { direction: 'out', origin: 'app', author_id: studio.team[enquiry.memberName].id },
  };
  const addMessage = (
    author: keyof typeof authorColumns,
    time: number,
    text: string,
    handoffReason?: string,
  ) =>
    tables.messages.push({
      ...keys,
      ...authorColumns[author],
      id: createId(time),
      author_kind: author,
      text: text.trim(),
      search_vector: text.toLowerCase().replace(/\W+/g, ' '),
      status: 'read',
      created_at: new Date(time),
      received_at: new Date(time),
      handoff_reason: handoffReason,
    });

  addMessage(
    'customer',
    enquiry.askedAt,
    `Hi! How much is a ${item.name.en?.toLowerCase()}? ${handoff?.question ?? ''}`,
    handoff?.reason,
  );
  addMessage(
    'ai',
    enquiry.aiReplyAt,
    handoff
      ? 'Thanks! A team member will follow up shortly.'
      : `${item.name.en} is ${item.isFromPrice ? 'from ' : ''}€${Number(item.price)}. Would you like to book?`,
  );
  if (memberReplyAt) {
    addMessage(
      'member',
      memberReplyAt,
      `${handoff?.answer ?? ''} I’d be happy to see you. When suits you?`,
    );
  }
  if (appointmentStartAt) {
    const requestedAt = (memberReplyAt ?? enquiry.aiReplyAt) + 2 * MINUTE_MS;
    const responseTime = (memberReplyAt ?? enquiry.aiReplyAt) - enquiry.askedAt;
    const slot = moment.tz(appointmentStartAt, studio.workspace.timeZone).format('dddd [at] HH:mm');
    addMessage('customer', requestedAt, `${slot}, please.`);
    addMessage(
      memberReplyAt ? 'member' : 'ai',
      requestedAt + responseTime,
      `You’re booked for ${slot}. See you then!`,
    );
  }
}

function addSale(tables: Tables, studio: Studio, enquiry: Enquiry, keys: ForeignKeys) {
  const { item, lostReason, memberReplyAt, appointmentStartAt } = enquiry;
  const columns = {
    ...keys,
    owner_id: studio.team[enquiry.memberName].id,
    created_at: new Date(enquiry.aiReplyAt),
  };
  const dealId = createId(enquiry.aiReplyAt);
  const closedAt = new Date(
    appointmentStartAt
      ? appointmentStartAt + Number(item.durationMin) * MINUTE_MS
      : enquiry.askedAt + 60 * MINUTE_MS,
  );
  const stageName = appointmentStartAt ? 'Booked' : 'Qualified';
  tables.deals.push({
    ...columns,
    id: dealId,
    title: item.name.en,
    value: item.price,
    stage_id: studio.stages.find(({ name }) => name === stageName)?.id,
    status: lostReason ? 'lost' : 'won',
    lost_reason: lostReason,
    closed_at: closedAt,
    opened_by_ai: true,
    won_by_ai: !lostReason && !memberReplyAt,
  });
  if (appointmentStartAt) {
    tables.appointments.push({
      ...columns,
      id: createId(enquiry.aiReplyAt),
      deal_id: dealId,
      catalog_item_id: item.id,
      start_at: new Date(appointmentStartAt),
      end_at: closedAt,
      duration_min: item.durationMin,
      status: lostReason ? 'noshow' : 'done',
      is_paid: !lostReason,
      booked_by_id: memberReplyAt ? columns.owner_id : null,
    });
  }
}

export function buildRows(studio: Studio, enquiries: Enquiry[]): Tables {
  const tables: Tables = {
    customers: [],
    customer_identities: [],
    conversations: [],
    messages: [],
    deals: [],
    appointments: [],
  };
  const keysByCustomer = new Map<string, ForeignKeys>();
  for (const enquiry of enquiries) {
    const keys = keysByCustomer.get(enquiry.customerName) ?? addCustomer(tables, studio, enquiry);
    keysByCustomer.set(enquiry.customerName, keys);
    addMessages(tables, studio, enquiry, keys);
    addSale(tables, studio, enquiry, keys);
  }
  return tables;
}
