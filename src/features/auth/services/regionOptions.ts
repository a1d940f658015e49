import { data as currencies } from 'currency-codes';
import moment from 'moment-timezone';
import { countries } from 'moment-timezone/data/meta/latest.json';

import type { Option } from '@shared/components';

/** ISO 4217 also lists metals, funds and accounting units, in which nobody sets prices. */
const NON_CIRCULATING_CODE =
  /^(X(AG|AU|B.|DR|PD|PT|SU|TS|UA|XX)|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export function listCurrencyOptions(): Option<string>[] {
  return currencies
    .filter(({ code }) => !NON_CIRCULATING_CODE.test(code))
    .map(({ code, currency }) => ({ value: code, label: `${currency} (${code})` }));
}

/** Lists each country's zones by city, and `currentZone` even if it is an alias. */
export function listTimeZoneOptions(currentZone: string): Option<string>[] {
  const zones = new Set([
    currentZone,
    ...moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country)),
  ]);
  return [...zones]
    .map(zone => {
      const city = zone.split('/').at(-1)?.replaceAll('_', ' ');
      const offset = moment
        .tz(zone)
        .format('Z')
        .replace(/^([+-])0/, '$1')
        .replace(':00', '');
      return { value: zone, label: `${city} (GMT${offset})`, description: zone };
    })
    .sort((left, right) => left.label.localeCompare(right.label));
}

export function listCountryOptions(): Option<string>[] {
  return Object.values(countries)
    .map(({ abbr, name }) => ({ value: abbr, label: name }))
    .sort((left, right) => left.label.localeCompare(right.label));
}

/** Returns the ISO 3166 code of the country that uses `timeZone`, unless several do. */
export function findCountry(timeZone: string): string | undefined {
  const codes = moment.tz.zone(timeZone)?.countries() ?? [];
  return codes.length === 1 ? codes[0] : undefined;
}
