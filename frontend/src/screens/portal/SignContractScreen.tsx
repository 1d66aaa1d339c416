import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryScreen';
import { SkeletonForm } from '../../components/common/SkeletonForm';
import { Text } from '../../components/common/Text';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/routes';
import { api } from '../../services/generated/api';
import { createResolver, requiredText } from '../../utils/validation';

const schema = v.object({ signedName: requiredText(200) });

export default function SignContractScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'SignContract'>();
  const query = useCachedQuery(api.endpoints.portalContractsRetrieve, { id });
  const [signContract] = api.usePortalContractsSignCreateMutation();
  const form = useForm({ resolver: createResolver(schema), defaultValues: { signedName: '' } });
  return (
    <QueryScreen
      skeleton={<SkeletonForm fieldCounts={[1]} />}
      query={query}
      title={t('portal.sign')}
    >
      {(contract) => (
        <FormScreen
          title={t('portal.sign')}
          form={form}
          submitLabel={t('portal.agreeAndSign')}
          onSubmit={async (signatureRequest) => {
            await signContract({ id, signatureRequest }).unwrap();
          }}
        >
          <Card variant="padded">
            <Text variant="title" role="heading">
              {contract.title}
            </Text>
            <Text color="secondary">{t('portal.consent')}</Text>
            <TextField
              control={form.control}
              name="signedName"
              label={t('portal.fullName')}
              kind="name"
              autoComplete="name"
              autoFocus
            />
          </Card>
        </FormScreen>
      )}
    </QueryScreen>
  );
}
