/** Fills the parameters of the app's routes with the ids of demo records. */
import type { PreviewRoute } from '../../dev/previewControls';
import type { LearningEnrollment } from '../../frontend/src/services/generated/api';
import type { Account } from '../support/accounts';
import { uploadFile } from '../support/files';

/** Resolves with the ids of the first page of a list. */
type ListIds = (listPath: string) => Promise<string[]>;

/** The lists that hold a route's id, by its first path segment, where the two names differ. */
const LIST_PATHS: Record<string, string> = {
  'block-form': 'pages',
  'client-hub': 'contacts',
  'contract-form': 'contacts',
  dial: 'contacts',
  'form-builder': 'forms',
  learning: 'learning/enrollments',
  'new-message': 'contacts',
  'page-draft': 'pages',
  'page-form': 'sites',
  portal: 'portal/contracts',
  'saved-reply-form': 'saved-replies',
  'site-domain': 'sites',
  'workflow-editor': 'workflows',
};

async function findChildId(listIds: ListIds, parent: string, child: string): Promise<string> {
  for (const id of await listIds(parent)) {
    const [childId] = await listIds(`${parent.split('?')[0]}/${id}/${child}`);
    if (childId) return childId;
  }
  throw new Error(`No record of /${parent} has ${child}.`);
}

async function getLessonLink({ get }: Account, segment: string): Promise<string> {
  const enrollments: LearningEnrollment[] = (await get('/learning/enrollments')).results;
  for (const { id, lessons } of enrollments) {
    const lesson = lessons.find(({ hasQuiz }) => hasQuiz);
    if (lesson) return `learning/${id}/${segment}/${lesson.id}`;
  }
  throw new Error('The learner has no lesson with a quiz.');
}

/** The demo data has no import. A draft adds no records. */
async function getImportLink(account: Account, path: string, text: string): Promise<string> {
  return `${path}/${await uploadFile(account, 'export.csv', { path: `/${path}`, text })}`;
}

/** The routes whose parameters are not the first id of a list, by name. */
const LINK_BUILDERS: Record<string, (listIds: ListIds, account: Account) => Promise<string>> = {
  BlockForm: async (listIds) => `block-form/${(await listIds('pages'))[0]}?type=text&index=0`,
  CampaignRecipients: async (listIds) =>
    `campaigns/${(await listIds('campaigns?status=sent'))[0]}/recipients`,
  ChannelForm: async (listIds) => `channel-form/${(await listIds('threads?search=sales'))[0]}`,
  Company: async () => 'companies/Álvarez Design',
  ContactImport: (_, account) =>
    getImportLink(account, 'contact-imports', 'Name,Email\nBen Ito,ben@example.com'),
  DealImport: (_, account) => getImportLink(account, 'deal-imports', 'Deal,Amount\nLoft,410000'),
  Form: async (listIds) => `forms/${(await listIds('forms?search=valuation'))[0]}`,
  Lesson: (_, account) => getLessonLink(account, 'lessons'),
  Merge: async (listIds) => {
    const [id, sourceId] = await listIds('contacts');
    return `contacts/${id}/merge/${sourceId}`;
  },
  OriginalEmail: async (listIds) =>
    `messages/${await findChildId(listIds, 'threads?channel=email', 'messages')}`,
  ProviderForm: async () => 'provider-form/email',
  Quiz: (_, account) => getLessonLink(account, 'quizzes'),
  ReportActivity: async () => 'reports/activity/records/calls?title=Calls',
  ReportDeals: async () => 'reports/forecast/deals?title=Forecast',
  Submission: async (listIds) =>
    `submissions/${await findChildId(listIds, 'forms', 'submissions')}`,
  TagForm: async () => 'tag-form/buyer',
  WorkflowRun: async (listIds) =>
    `workflow-runs/${await findChildId(listIds, 'workflows', 'runs')}`,
};

/** Returns the route's deep link. An optional id is filled in too, so that a form loads a record. */
export async function getSampleLink(route: PreviewRoute, account: Account): Promise<string> {
  const listIds: ListIds = async (listPath) =>
    (await account.get(`/${listPath}`)).results.map(({ id }: { id: string }) => id);
  const buildLink = LINK_BUILDERS[route.name];
  if (buildLink) return buildLink(listIds, account);
  if (!route.path.includes(':')) return route.path;
  const [segment = ''] = route.path.replace(/^settings\//, '').split('/');
  const [id] = await listIds(LIST_PATHS[segment] ?? segment.replace(/-form$/, 's'));
  if (!id) throw new Error(`The demo data has no record for the route ${route.name}.`);
  return route.path.replace(/:\w+\??/, id).replace('/:id?', '');
}
