import { useTranslation } from 'react-i18next';

import { RecordListScreen } from '../../components/common/RecordListScreen';
import { FormRow } from '../../components/forms/FormRow';
import { useAppNavigation } from '../../navigation/routes';
import { formsResource } from '../../resources/forms';
import type { Form } from '../../services/generated/api';

const renderRow = (form: Form) => <FormRow form={form} />;

export default function FormsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RecordListScreen
      resource={formsResource}
      title={t('forms.title')}
      fab={{
        label: t('forms.form'),
        accessibilityLabel: t('forms.add'),
        onPress: () => navigation.navigate('FormBuilder'),
      }}
      empty={{
        icon: 'form-select',
        title: t('forms.emptyTitle'),
        message: t('forms.emptyMessage'),
      }}
      renderRow={renderRow}
    />
  );
}
