import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SkeletonList } from '../../components/common/SkeletonList';
import { summarizeTrigger } from '../../components/workflows/summaries';
import { useCatalog } from '../../components/workflows/useCatalog';
import { useAppNavigation } from '../../navigation/routes';

export default function RecipesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t('workflows.new');
  return (
    <QueryScreen skeleton={<SkeletonList rowCount={4} />} query={useCatalog()} title={title}>
      {(catalog) => (
        <Screen title={title}>
          <ScrollContent>
            <Card>
              <ListRow
                leading={<IconTile icon="plus" />}
                title={t('workflows.blank')}
                subtitle={t('workflows.blankHelp')}
                subtitleLines={2}
                hasChevron
                onPress={() => navigation.replace('Workflow')}
              />
            </Card>
            <Section title={t('workflows.recipes')}>
              <Card>
                {catalog.recipes.map(({ key, name, description, trigger }) => (
                  <ListRow
                    key={key}
                    leading={
                      <IconTile icon={summarizeTrigger(catalog, trigger, t).icon} tone="violet" />
                    }
                    title={name}
                    subtitle={description}
                    subtitleLines={3}
                    hasChevron
                    onPress={() => navigation.replace('Workflow', { recipeKey: key })}
                  />
                ))}
              </Card>
            </Section>
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
