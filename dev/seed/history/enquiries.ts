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
  const generateFraction = () => (state = (state * 48_271) % modulus) / modulus;
  const generateInteger = (min: number, max: number) =>
    min + Math.floor(generateFraction() * (max - min + 1));
  /** A `skew` above 1 favours the first items. */
  const pickItem = <Item>(items: Item[], skew = 1.6) =>
    items[Math.floor(generateFraction() ** skew * items.length)] as Item;
  return { generateFraction, generateInteger, pickItem };
}

/** Generates the enquiries for each day until yesterday, oldest first. Demand grows over time. */
export function generateEnquiries(catalog: CatalogItem[], timeZone: string): Enquiry[] {
  const { generateFraction, generateInteger, pickItem } = createRandomSource();
  const items = SERVICES.flatMap(name => catalog.filter(item => item.name.en === name));
  const enquiries: Enquiry[] = [];

  for (let daysAgo = DAY_COUNT; daysAgo > 0; daysAgo--) {
    const date = moment.tz(timeZone).startOf('day').subtract(daysAgo, 'days');
    const ageFraction = daysAgo / DAY_COUNT;
    const openingTime = date.clone().hour(9).valueOf();
    const closingTime = date.clone().hour(18).valueOf();
    const freeTimes = { lena: openingTime, marco: openingTime, aylin: openingTime };
    const enquiryCount = Math.round(
      (ENQUIRIES_BY_WEEKDAY[date.day()] ?? 0) * (1 - 0.4 * ageFraction + 0.3 * generateFraction()),
    );

    for (let index = 0; index < enquiryCount; index++) {
      const item = pickItem(items);
      const specialist = BEAUTY_SERVICES.includes(item.name.en ?? '') ? 'aylin' : 'marco';
      const memberName = generateFraction() < 0.25 ? 'lena' : specialist;
      const askedAt = date
        .clone()
        .subtract(generateInteger(0, 2), 'days')
        .hour(pickItem(ENQUIRY_HOURS))
        .minute(generateInteger(0, 59))
        .valueOf();
      const aiReplyAt = askedAt + (generateInteger(3, 8) + Math.round(6 * ageFraction)) * 1000;
      const handoff = generateFraction() < 0.22 ? pickItem(HANDOFFS) : undefined;
      const replyMinutes = generateInteger(1, { marco: 8, aylin: 12, lena: 18 }[memberName]);
      const enquiry: Enquiry = {
        customerName: `${pickItem(FIRST_NAMES[specialist], 1)} ${pickItem(LAST_NAMES, 1)}`,
        item,
        memberName,
        askedAt,
        aiReplyAt,
        handoff,
        memberReplyAt:
          handoff || generateFraction() < 0.35 ? aiReplyAt + replyMinutes * MINUTE_MS : undefined,
      };

      const startAt = Math.max(
        freeTimes[memberName],
        moment.utc(askedAt).startOf('hour').add(2, 'hours').valueOf(),
      );
      const endAt = startAt + Number(item.durationMin) * MINUTE_MS;
      if (endAt > closingTime || generateFraction() < 0.15) {
        enquiry.lostReason = pickItem(LOST_REASONS);
      } else {
        enquiry.appointmentStartAt = startAt;
        enquiry.lostReason =
          generateFraction() < 0.05 + 0.06 * ageFraction ? 'No reply' : undefined;
        freeTimes[memberName] = endAt + generateInteger(0, 2) * 30 * MINUTE_MS;
      }
      enquiries.push(enquiry);
    }
  }
  return enquiries.sort((left, right) => left.askedAt - right.askedAt);
}
