import { resources } from '..';

/** Replaces each text with its placeholders and tags. A singular may spell out its count. */
function extractPlaceholders(translations: object) {
  return JSON.parse(JSON.stringify(translations), (_key, value) =>
    typeof value === 'string' ? (value.match(/{{(?!count)\w+}}|<[^>]+>/g) ?? []).sort() : value,
  );
}

it.each(['es', 'pt', 'tr'] as const)('%s has the keys and placeholders of English', language => {
  expect(extractPlaceholders(resources[language])).toEqual(extractPlaceholders(resources.en));
});
