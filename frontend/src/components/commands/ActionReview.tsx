import { useTranslation } from 'react-i18next';

import type { ActionDefinition } from '../../services/generated/api';
import { ActionFields } from '../actions/ActionFields';
import { getParam } from '../actions/params';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { ChoiceList } from './ChoiceList';
import { type ActionDraft, editDraft, selectOption } from './drafts';
import { useDefaultCurrency } from './useDefaultCurrency';

interface ActionReviewProps {
  definition: ActionDefinition;
  draft: ActionDraft;
  onChange(draft: ActionDraft): void;
}

export function ActionReview({ definition, draft, onChange }: ActionReviewProps) {
  const { t } = useTranslation();
  const { params, choices, selections } = draft;
  const defaultCurrency = useDefaultCurrency(definition, draft);
  const ambiguousChoices = choices.filter(({ options }) => options.length > 0);
  const unmatchedErrors = choices
    .filter(({ name, options }) => options.length === 0 && !getParam(params, name))
    .map(({ name, query }) => [name, [t('commands.noMatch', { name: query })]]);
  return (
    <>
      <Section title={definition.label}>
        {draft.errors.nonFieldErrors && (
          <Notice tone="error" message={draft.errors.nonFieldErrors.join(' ')} />
        )}
        <ActionFields
          isCollapsed
          isOutlined
          definition={definition}
          params={params}
          errors={{ ...draft.errors, ...Object.fromEntries(unmatchedErrors) }}
          defaultCurrency={defaultCurrency}
          knownOptions={draft.options}
          // After "None of these", the parameter's own row lets the user search.
          hiddenNames={ambiguousChoices
            .map(({ name }) => name)
            .filter((name) => selections[name] !== '')}
          onChange={(newParams) => onChange(editDraft(draft, newParams))}
        />
      </Section>
      {ambiguousChoices.map((choice) => (
        <ChoiceList
          key={choice.name}
          choice={choice}
          isPerson={definition.parameters.some(
            ({ name, kind }) => name === choice.name && (kind === 'contact' || kind === 'member'),
          )}
          value={selections[choice.name]}
          onSelect={(id) => onChange(selectOption(draft, choice.name, id))}
        />
      ))}
    </>
  );
}
