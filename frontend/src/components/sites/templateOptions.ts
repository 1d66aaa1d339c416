import type { PageTemplate } from '../../services/generated/api';
import type { ThemeOption } from './ThemeGrid';

export function listTemplateOptions(templates: PageTemplate[]): ThemeOption<PageTemplate['id']>[] {
  return templates.map(({ id, name, summary, theme, color, headline }) => ({
    value: id,
    label: name,
    description: summary,
    preview: { theme, color, headline },
  }));
}
