import type { Block } from '../../frontend/src/services/generated/api';
import type { Account } from './accounts';

/** Publishes every block of a template, as if its samples had been edited. Returns the URL. */
export async function publishTemplate(owner: Account, name: string, template: string) {
  const site = await owner.post('/sites', { name, template });
  const [draft] = (await owner.get(`/pages?siteId=${site.id}`)).results;
  const blocks = draft.blocks.map((block: Block) => ({ ...block, isSample: false }));
  await owner.patch(`/pages/${draft.id}`, { blocks });
  return (await owner.post(`/pages/${draft.id}/publish`)).publicUrl as string;
}
