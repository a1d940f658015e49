import { buildAccount } from '../../../../dev/testing/builders';
import { completeMention, findMentionedIds } from '../services/mentions';

const members = ['Lena Hofer', 'Lena Berg', 'Marc Roth', 'Marco Ricci'].map(name => ({
  ...buildAccount().user,
  id: name,
  name,
}));

it('does not mention a member whose name only starts the mention', () => {
  expect(findMentionedIds('Yours, @marco?', members)).toEqual(['Marco Ricci']);
});

it('tells members with the same first name apart', () => {
  expect(findMentionedIds('@Lena_Berg please', members)).toEqual(['Lena Berg']);
});

it('completes the mention that is being typed', () => {
  expect(completeMention('Thanks @ma', '@Marco')).toBe('Thanks @Marco ');
});
