import type { Appointment, Conversation } from '../../src/core/api/generated';
import { listAllItems } from './StaffClient';
import type { FaultStack } from './stack';
import type { SeededRandom } from './support';

const MESSAGES_PER_CUSTOMER = 25;
const CONNECTION_COUNT = 16;
const REDELIVERY_PERCENTAGE = 20;
const STAFF_MESSAGE_PERCENTAGE = 5;
const STAFF_BOOKING_PERCENTAGE = 1;
/** Staff write in one of this many conversations; the assistant answers the others. */
const STAFF_CONVERSATION_INTERVAL = 10;
const REPETITIONS_PER_FAULT = 3;
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

type InboundMessage = ReturnType<typeof buildInboundMessages>[number];
export type WorkloadResult = Awaited<ReturnType<typeof runWorkload>>;

/** Each customer's timestamps increase by one second per message. */
function buildInboundMessages(count: number, customerCount: number, random: SeededRandom) {
  const firstTimestamp = Math.floor(Date.now() / 1000) - MESSAGES_PER_CUSTOMER;
  return Array.from({ length: count }, (_, index) => {
    const turnIndex = Math.floor(index / customerCount);
    const texts = [
      'How much is a haircut?',
      `Can I book a haircut on ${random.pickItem(WEEKDAYS)} at ${10 + random.generateInteger(7)}:00?`,
      'Yes',
    ];
    return {
      id: `wamid.inbound-${index}`,
      from: String(436605500000 + (index % customerCount)),
      timestamp: String(firstTimestamp + turnIndex),
      type: 'text',
      text: { body: texts[turnIndex % texts.length] },
    };
  });
}

function listFaults({ cluster, instances, clients }: FaultStack, random: SeededRandom) {
  const faults = Object.entries({
    'kill one instance': () => random.pickItem(instances).restart('SIGKILL'),
    'kill both instances': () =>
      Promise.all(instances.map(instance => instance.restart('SIGKILL'))),
    'terminate one instance': () => random.pickItem(instances).restart('SIGTERM'),
    'crash PostgreSQL': () => cluster.crashAndRestart(),
    'drop the sockets': async () => clients.forEach(client => client.dropSocket()),
  });
  return random.shuffleItems(
    Array.from({ length: REPETITIONS_PER_FAULT }, () => faults).flat(),
    1000,
  );
}

/** Requests the same slot from each instance at once, and returns the acknowledged bookings. */
async function sendConcurrentBookings(
  { clients }: FaultStack,
  customerId: string,
  random: SeededRandom,
) {
  const start = new Date();
  start.setUTCDate(start.getUTCDate() + 1 + random.generateInteger(7));
  start.setUTCHours(10 + random.generateInteger(7), 15 * random.generateInteger(4), 0, 0);
  const body = {
    customerId,
    start,
    durationMin: 30,
    checkAvailability: false,
    notifyCustomer: false,
  };
  const results = await Promise.allSettled(
    clients.map(({ api }) => api.post<Appointment>('/appointments', body)),
  );
  return results.flatMap(result => (result.status === 'fulfilled' ? [result.value.id] : []));
}

/** Delivers `count` customer messages in batches, with one fault in the middle of each batch. */
export async function runWorkload(stack: FaultStack, count: number, random: SeededRandom) {
  const { services, clients, owner } = stack;
  const customerCount = Math.ceil(count / MESSAGES_PER_CUSTOMER);
  const inboundMessages = buildInboundMessages(count, customerCount, random);
  const appointmentIds: string[] = [];
  let staffMessageCount = 0;

  const staffConversationCount = Math.ceil(customerCount / STAFF_CONVERSATION_INTERVAL);
  await services.deliverWebhook({ messages: inboundMessages.slice(0, staffConversationCount) });
  const staffConversations = await listAllItems<Conversation>(owner, '/conversations');
  for (const client of clients) {
    client.openConversationIds.push(...staffConversations.map(({ id }) => id));
    client.connectSocket();
  }

  async function runStep(message: InboundMessage) {
    const { id: conversationId, customerId } = random.pickItem(staffConversations);
    if (random.generateInteger(100) < STAFF_MESSAGE_PERCENTAGE) {
      const clientId = `staff-${staffMessageCount++}`;
      random
        .pickItem(clients)
        .queueMessage({ clientId, conversationId, text: `About your haircut: ${clientId}` });
    }
    if (random.generateInteger(100) < STAFF_BOOKING_PERCENTAGE) {
      appointmentIds.push(...(await sendConcurrentBookings(stack, customerId, random)));
    }
    await services.deliverWebhook({ messages: [message] });
  }

  const deliveries = random.shuffleItems(
    inboundMessages.flatMap(message =>
      random.generateInteger(100) < REDELIVERY_PERCENTAGE ? [message, message] : [message],
    ),
    2 * customerCount,
  );
  const faults = listFaults(stack, random);
  const batchSize = Math.ceil(deliveries.length / faults.length);
  for (const [description, injectFault] of faults) {
    console.log(`${deliveries.length} deliveries remain; next fault: ${description}`);
    const steps: (() => Promise<unknown>)[] = deliveries
      .splice(0, batchSize)
      .map(message => () => runStep(message));
    steps.splice(Math.floor(steps.length / 2), 0, injectFault);
    const stepIterator = steps.values();
    await Promise.all(
      Array.from({ length: CONNECTION_COUNT }, async () => {
        for (const step of stepIterator) {
          await step();
        }
      }),
    );
  }
  return { inboundMessages, appointmentIds };
}
