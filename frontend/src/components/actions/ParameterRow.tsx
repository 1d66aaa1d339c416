import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { ActionOption, ActionParameter } from '../../services/generated/api';
import { formatTime, formatWeekdayDate } from '../../utils/dates';
import { formatMoney, formatNumber, isCurrencyCode } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { labelMergeFields, type MergeField } from '../mergeFields/template';
import { ParameterForm } from './ParameterForm';
import { getRecordKind } from './params';
import { RecordOptions } from './RecordOptions';
import { useRecordOption } from './useRecordOption';

const ICONS: Record<ActionParameter['kind'], IconName> = {
  text: 'format-title',
  longText: 'text',
  email: 'email-outline',
  phone: 'phone-outline',
  money: 'cash',
  currency: 'cash-multiple',
  minutes: 'timer-outline',
  date: 'calendar-outline',
  dateTime: 'calendar-clock-outline',
  choice: 'format-list-bulleted',
  contact: 'account-outline',
  deal: 'briefcase-outline',
  task: 'check-circle-outline',
  invoice: 'file-document-outline',
  stage: 'view-column-outline',
  member: 'account-tie-outline',
  course: 'school-outline',
  webhook: 'webhook',
};

interface ParameterRowProps {
  parameter: ActionParameter;
  value: string;
  /** The currency of an amount, or '' when it is not known yet. */
  currency: string;
  /** Shown with an amount while `currency` is ''. */
  currencyHelp?: string;
  error?: string;
  mergeFields?: MergeField[];
  knownOptions?: ActionOption[];
  onChange(value: string): void;
}

function formatValue({ kind, options }: ActionParameter, value: string, currency: string): string {
  if (kind === 'date' || kind === 'dateTime') {
    const date = moment(value, moment.ISO_8601);
    if (!date.isValid()) return value;
    return joinDetails(formatWeekdayDate(date, 'short'), kind === 'dateTime' && formatTime(date));
  }
  if (kind === 'money' && Number.isFinite(Number(value))) {
    return isCurrencyCode(currency) ? formatMoney(value, currency) : formatNumber(value);
  }
  return options.find(({ id }) => id === value)?.label ?? value;
}

export function ParameterRow(props: ParameterRowProps) {
  const { parameter, value, currency, error, mergeFields, knownOptions, onChange } = props;
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const kind = getRecordKind(parameter);
  const { option, isSettled } = useRecordOption(kind, value, knownOptions);

  function getTitle(): string {
    if (!value) return t(parameter.required ? 'common.required' : 'common.notSet');
    if (!kind) return labelMergeFields(formatValue(parameter, value, currency), mergeFields ?? []);
    return option?.label ?? t(isSettled ? 'common.goneTitle' : 'common.loading');
  }

  function saveValue(newValue: string): void {
    sheet.props.onClose();
    onChange(newValue);
  }

  const help = parameter.kind === 'money' && !currency ? props.currencyHelp : undefined;
  const caption = joinDetails(parameter.label, error ?? option?.detail ?? help);
  return (
    <>
      <ListRow
        leading={<Icon name={ICONS[parameter.kind]} />}
        title={getTitle()}
        titleColor={value ? undefined : 'secondary'}
        titleLines={0}
        subtitle={
          <Text variant="secondary" color={error ? 'error' : undefined}>
            {caption}
          </Text>
        }
        trailing={<Icon name="pencil-outline" size={20} />}
        onPress={sheet.open}
      />
      {parameter.kind === 'choice' ? (
        <OptionSheet
          {...sheet.props}
          title={parameter.label}
          options={parameter.options.map(({ id, label }) => ({ value: id, label }))}
          value={value}
          onSelect={onChange}
        />
      ) : (
        <Sheet {...sheet.props} title={parameter.label} variant="padded">
          {kind ? (
            <RecordOptions
              {...{ kind, value }}
              isClearable={!parameter.required}
              onSelect={saveValue}
            />
          ) : (
            <ParameterForm
              {...{ parameter, value, currency, help, mergeFields }}
              onSave={saveValue}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
