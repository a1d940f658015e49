import { useTranslation } from 'react-i18next';

const capitalizeIdentifier = (name: string) =>
  name.charAt(0).toUpperCase() + name.slice(1).replace(/_/g, ' ');

export function useTemplateLabels() {
  const { t } = useTranslation('channels');
  const starterTitles: Record<string, string> = t('templates.starters', { returnObjects: true });
  return {
    getTemplateTitle: (name: string) => starterTitles[name] ?? capitalizeIdentifier(name),
    getParameterLabel: (name: string) =>
      /^\d+$/.test(name)
        ? t('templates.numberedValue', { number: name })
        : capitalizeIdentifier(name),
  };
}
