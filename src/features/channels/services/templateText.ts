import type { PageMessageTemplate } from '@core/api';

export type MessageTemplate = PageMessageTemplate['items'][number];

export const TEMPLATE_COMPONENTS = ['header', 'body'] as const;

type TemplateComponent = (typeof TEMPLATE_COMPONENTS)[number];
export type ParameterValues = Record<TemplateComponent, Record<string, string>>;

/** The parts at odd indexes are parameter names. */
export function splitAtParameters(text: string): string[] {
  return text.split(/\{\{(\w+)\}\}/);
}

export function listParameters({ layout }: MessageTemplate) {
  return TEMPLATE_COMPONENTS.flatMap(component =>
    [
      ...new Set(splitAtParameters(layout[component]).filter((_part, index) => index % 2 === 1)),
    ].map(name => ({ component, name })),
  );
}

/** The text that the thread shows until the server has stored its own. */
export function fillTemplate({ layout }: MessageTemplate, values: ParameterValues): string {
  const lines = TEMPLATE_COMPONENTS.map(component =>
    splitAtParameters(layout[component])
      .map((part, index) => (index % 2 === 1 ? values[component][part] : part))
      .join(''),
  );
  return [...lines, layout.footer].join('\n').trim();
}

/** "pt" for "pt_BR". */
export function getTemplateLanguage({ language }: MessageTemplate): string {
  return language.replace(/_.*/, '');
}

export function isSendable({ status, layout }: MessageTemplate): boolean {
  return status === 'approved' && !layout.isUnsupported;
}

/** Returns one translation per name: a sendable one if possible, then the first of `languages`. */
export function selectTranslations(
  templates: MessageTemplate[],
  languages: string[],
): MessageTemplate[] {
  const rankLanguage = (template: MessageTemplate) =>
    [...languages, getTemplateLanguage(template)].indexOf(getTemplateLanguage(template));
  return [...templates]
    .sort(
      (left, right) =>
        Number(isSendable(right)) - Number(isSendable(left)) ||
        left.name.localeCompare(right.name) ||
        rankLanguage(left) - rankLanguage(right),
    )
    .filter(
      (template, index, sortedTemplates) =>
        sortedTemplates.findIndex(({ name }) => name === template.name) === index,
    );
}
