import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { GraphError } from './types';

interface Template {
  name: string;
  language: string;
  category: string;
  status: string;
  components: { type: string; text?: string; example?: object; buttons?: { text: string }[] }[];
}

export interface TemplateSend {
  name: string;
  language: { code: string };
  components: {
    type: string;
    index?: string;
    parameters: { text?: string; parameter_name?: string; payload?: string }[];
  }[];
}

const PARAMETER_PATTERN = /{{(\w+)}}/g;

/** Each account's templates. They are kept on disk, since the server's copy outlives a restart. */
export class TemplateStore {
  constructor(private readonly directory: string) {}

  listTemplates(accountId: string): Template[] {
    const filePath = this.buildFilePath(accountId);
    return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : [];
  }

  saveTemplate(accountId: string, template: Template): void {
    const body = template.components.find(({ type }) => type === 'BODY');
    if (!body?.text || /^{{|}}$/.test(body.text) || (body.text.includes('{{') && !body.example)) {
      throw new GraphError(
        100,
        'The body starts or ends with a parameter, or lacks examples',
        2388299,
      );
    }
    const others = this.listTemplates(accountId).filter(
      ({ name, language }) => name !== template.name || language !== template.language,
    );
    mkdirSync(this.directory, { recursive: true });
    writeFileSync(this.buildFilePath(accountId), JSON.stringify([...others, template]));
  }

  renderTemplate(accountId: string, send: TemplateSend) {
    const template = this.listTemplates(accountId).find(
      ({ name, language }) => name === send.name && language === send.language.code,
    );
    if (template?.status !== 'APPROVED') {
      throw new GraphError(
        132001,
        `Template ${send.name} is not approved in ${send.language.code}`,
      );
    }
    const getValue = (componentType: string, name: string) => {
      const parameters = send.components.find(
        ({ type }) => type === componentType.toLowerCase(),
      )?.parameters;
      const value = parameters?.find(
        (parameter, index) => (parameter.parameter_name ?? String(index + 1)) === name,
      )?.text;
      if (!value || /[\n\t]| {5}/.test(value)) {
        throw new GraphError(132000, `Parameter ${name} is missing or malformed`);
      }
      return value;
    };
    return {
      text: template.components
        .flatMap(
          ({ type, text }) =>
            text?.replace(PARAMETER_PATTERN, (_match, name) => getValue(type, name)) ?? [],
        )
        .join('\n'),
      buttons: template.components
        .flatMap(({ buttons }) => buttons ?? [])
        .map(({ text }, index) => ({
          title: text,
          id:
            send.components.find(component => component.index === String(index))?.parameters[0]
              ?.payload ?? text,
        })),
      exemption: 'template' as const,
    };
  }

  private buildFilePath(accountId: string): string {
    return path.join(this.directory, `${encodeURIComponent(accountId)}.json`);
  }
}
