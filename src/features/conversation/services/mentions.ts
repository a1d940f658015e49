import type { User } from '@core/api';
import { getFirstName } from '@shared/utils';

const MENTION_PATTERN = /(@[\p{L}\p{M}\d_-]+)/u;
const UNFINISHED_MENTION_PATTERN = /(^|\s)@(\S*)$/;

/** "@Lena", or "@Lena_Hofer" if another of `members` has the same first name. */
export function formatMention(member: User, members: User[]): string {
  const firstName = getFirstName(member.name);
  const isAmbiguous = members.some(
    other => other.id !== member.id && getFirstName(other.name) === firstName,
  );
  return `@${(isAmbiguous ? member.name : firstName).replace(/[^\p{L}\p{M}\d-]+/gu, '_')}`;
}

/** The parts at odd indexes are mentions. */
export function splitAtMentions(text: string): string[] {
  return text.split(MENTION_PATTERN);
}

export function findMentionedIds(text: string, members: User[]): string[] {
  const parts = splitAtMentions(text.toLowerCase());
  return members
    .filter(member => parts.includes(formatMention(member, members).toLowerCase()))
    .map(member => member.id);
}

/** Returns what follows the "@" of a mention that is being typed at the end of `text`. */
export function getUnfinishedMention(text: string): string | undefined {
  return UNFINISHED_MENTION_PATTERN.exec(text)?.[2];
}

export function completeMention(text: string, mention: string): string {
  return text.replace(UNFINISHED_MENTION_PATTERN, `$1${mention} `);
}
