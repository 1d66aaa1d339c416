import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppNavigation } from '../../navigation/routes';
import { useOrganizationPartialUpdateMutation } from '../../services/generated/api';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Switch } from '../common/Switch';
import { SettingsRow } from '../settings/SettingsRow';

/** Lets an admin who has two-step verification require it of the organization's staff. */
export function RequirementSection({ hasTwoStep }: { hasTwoStep: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useSession();
  const { organization } = useWorkspace();
  const { runAction, runConfirmed, isRunning } = useConfirmedAction();
  const [updateOrganization] = useOrganizationPartialUpdateMutation();

  function changeRequirement(requiresTwoStep: boolean): void {
    const saveRequirement = () =>
      updateOrganization({ patchedOrganizationUpdateRequest: { requiresTwoStep } })
        .unwrap()
        .then(session.refreshAccount);
    const question = {
      title: t('twoStep.requireTitle'),
      message: t('twoStep.requireMessage'),
      confirmLabel: t('twoStep.turnOn'),
      isDestructive: false,
    };
    void (requiresTwoStep ? runConfirmed(question, saveRequirement) : runAction(saveRequirement));
  }

  return (
    <Section title={organization.name}>
      <Card>
        <ListRow
          title={t('twoStep.require')}
          subtitle={t(hasTwoStep ? 'twoStep.requireHelp' : 'twoStep.requireOwnFirst')}
          subtitleLines={0}
          trailing={
            <Switch
              label={t('twoStep.require')}
              value={Boolean(organization.requiresTwoStep)}
              disabled={!hasTwoStep || isRunning}
              onChange={changeRequirement}
            />
          }
        />
        <SettingsRow
          icon="account-group"
          tone="violet"
          title={t('settings.members.title')}
          subtitle={t('twoStep.seeMembers')}
          onPress={() => navigation.navigate('Members')}
        />
      </Card>
    </Section>
  );
}
