import type { PageTemplate } from '../../services/generated/api';
import type { Look } from './LookGrid';

export function listTemplateLooks(templates: PageTemplate[]): Look<PageTemplate['id']>[] {
  return templates.map(({ id, name, summary, theme, color, headline }) => ({
    value: id,
    label: name,
    description: summary,
    preview: { theme, color, headline },
  }));
}
