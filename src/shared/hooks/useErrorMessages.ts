import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { parseApiError } from '../utils';

/** Translates the server's codes. Any namespace may define `errors.<code>` and `rules.<rule>`. */
export function useErrorMessages() {
  const { t, i18n } = useTranslation();

  return useMemo(() => {
    const translateCode = (
      key: string,
      defaultValue: string,
      details?: Record<string, string>,
    ): string => i18n.t(key, { ns: i18n.options.ns as 'common', defaultValue, replace: details });

    const describeRule = (rule: string, details?: Record<string, string>) =>
      translateCode(`rules.${rule}`, t('rules.invalid'), details);
    const describeCode = (code: string, details?: Record<string, string>) =>
      translateCode(`errors.${code}`, t('errors.unexpected'), details);
    const describeError = (error: unknown) => {
      const { code, fields, details } = parseApiError(error);
      const [firstRule] = Object.values(fields);
      return firstRule ? describeRule(firstRule, details) : describeCode(code, details);
    };

    return { describeRule, describeCode, describeError };
  }, [i18n, t]);
}
