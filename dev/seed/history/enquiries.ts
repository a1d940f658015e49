import moment from 'moment-timezone';

import type { CatalogItem } from '../../../src/core/api/generated';
import type { SampleTeam } from '../team';

export interface Enquiry {
  customerName: string;
  item: CatalogItem;
  memberName: keyof SampleTeam;
  askedAt: number;
  aiReplyAt: number;
  memberReplyAt?: number;
  handoff?: (typeof HANDOFFS)[number];
  /** Set unless the customer attended the appointment. */
  lostReason?: string;
  appointmentStartAt?: number;
}

export const MINUTE_MS = 60_000;
export const BEAUTY_SERVICES = ['Gel manicure', 'Signature facial', 'Brow shaping'];

const DAY_COUNT = 92;
/** From Sunday. */
const ENQUIRIES_BY_WEEKDAY = [0, 5, 6, 6, 7, 9, 7];
// The next four lists are in order of frequency.
const SERVICES = [
  'Haircut',
  'Gel manicure',
  'Colour',
  'Signature facial',
  'Fresh look package',
  'Blow-dry',
  'Balayage',
  'Brow shaping',
  'Beard trim',
];
const ENQUIRY_HOURS = [18, 12, 19, 17, 13, 9, 20, 10, 11, 16, 8, 14, 21, 15, 7, 22];
const LOST_REASONS = ['Price too high', 'No suitable time', 'No reply', 'Went elsewhere'];
const HANDOFFS = [
  {
    reason: 'unknown_item',
    question: 'And a keratin treatment?',
    answer: 'We don’t offer keratin yet, sorry.',
  },
  {
    reason: 'person_requested',
    question: 'Could I talk to someone first?',
    answer: 'Of course, I’m here.',
  },
  {
    reason: 'refund_or_discount',
    question: 'Is there a student discount?',
    answer: 'Not at the moment, sorry.',
  },
  {
    reason: 'health',
    question: 'I have a fragrance allergy.',
    answer: 'We have fragrance-free products for you.',
  },
];
/** By specialist, so that a returning customer stays in one department. */
const FIRST_NAMES = {
  marco: 'Emma Felix Jana Katrin Leon Maja Nina Paul Selin Tobias Valerie Zoe'.split(' '),
  aylin: 'Elif Ines Julia Laura Mira Rosa Theresa Yara'.split(' '),
};
const LAST_NAMES =
  'Aigner Bauer Costa Ebner Fuchs Gruber Horvat Kaya Lechner Moser Novak Pichler Reiter Steiner Wagner Yilmaz'.split(
    ' ',
  );

/** A Lehmer generator with a fixed seed, so that runs on the same date give the same figures. */
function createRandomSource() {
  const modulus = 2 ** 31 - 1;
  let state = 20_240_917;
  const drawFraction = () => (state = (state * 48_271) % modulus) / modulus;
  const drawInteger = (min: number, max: number) =>
    min + Math.floor(drawFraction() * (max - min + 1));
  /** A `skew` above 1 favours the first items. */
  const drawItem = <Item>(items: Item[], skew = 1.6) =>
    items[Math.floor(drawFraction() ** skew * items.length)] as Item;
  return { drawFraction, drawInteger, drawItem };
}

/** Generates the enquiries for each day until yesterday, oldest first. Demand grows over time. */
export function generateEnquiries(catalog: CatalogItem[], timeZone: string): Enquiry[] {
  const { drawFraction, drawInteger, drawItem } = createRandomSource();
  const items = SERVICES.flatMap(name => catalog.filter(item => item.name.en === name));
  const enquiries: Enquiry[] = [];

  for (let daysAgo = DAY_COUNT; daysAgo > 0; daysAgo--) {
    const date = moment.tz(timeZone).startOf('day').subtract(daysAgo, 'days');
    const age = daysAgo / DAY_COUNT;
    const openingTime = date.clone().hour(9).valueOf();
    const closingTime = date.clone().hour(18).valueOf();
    const freeTimes = { lena: openingTime, marco: openingTime, aylin: openingTime };
    const enquiryCount = Math.round(
      (ENQUIRIES_BY_WEEKDAY[date.day()] ?? 0) * (1 - 0.4 * age + 0.3 * drawFraction()),
    );

    for (let index = 0; index < enquiryCount; index++) {
      const item = drawItem(items);
      const specialist = BEAUTY_SERVICES.includes(item.name.en ?? '') ? 'aylin' : 'marco';
      const memberName = drawFraction() < 0.25 ? 'lena' : specialist;
      const askedAt = date
        .clone()
        .subtract(drawInteger(0, 2), 'days')
        .hour(drawItem(ENQUIRY_HOURS))
        .minute(drawInteger(0, 59))
        .valueOf();
      const aiReplyAt = askedAt + (drawInteger(3, 8) + Math.round(6 * age)) * 1000;
      const handoff = drawFraction() < 0.22 ? drawItem(HANDOFFS) : undefined;
      const replyMinutes = drawInteger(1, { marco: 8, aylin: 12, lena: 18 }[memberName]);
      const enquiry: Enquiry = {
        customerName: `${drawItem(FIRST_NAMES[specialist], 1)} ${drawItem(LAST_NAMES, 1)}`,
        item,
        memberName,
        askedAt,
        aiReplyAt,
        handoff,
        memberReplyAt:
          handoff || drawFraction() < 0.35 ? aiReplyAt + replyMinutes * MINUTE_MS : undefined,
      };

      const startAt = Math.max(
        freeTimes[memberName],
        moment.utc(askedAt).startOf('hour').add(2, 'hours').valueOf(),
      );
      const endAt = startAt + Number(item.durationMin) * MINUTE_MS;
      if (endAt > closingTime || drawFraction() < 0.15) {
        enquiry.lostReason = drawItem(LOST_REASONS);
      } else {
        enquiry.appointmentStartAt = startAt;
        enquiry.lostReason = drawFraction() < 0.05 + 0.06 * age ? 'No reply' : undefined;
        freeTimes[memberName] = endAt + drawInteger(0, 2) * 30 * MINUTE_MS;
      }
      enquiries.push(enquiry);
    }
  }
  return enquiries.sort((left, right) => left.askedAt - right.askedAt);
}
