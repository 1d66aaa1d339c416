import type { Option } from '../common/OptionSheet';
import type { Member } from '../../services/generated/api';
import type { FieldValues } from 'react-hook-form';

import { useMembers } from '../../hooks/useMembers';
import { Avatar } from '../common/Avatar';
import { SelectField, type SelectFieldProps } from './SelectField';

export function toMemberOption({ userId, displayName, email }: Member): Option<string> {
  return {
    value: userId,
    label: displayName,
    description: email,
    leading: <Avatar name={displayName} />,
  };
}

/** Chooses a staff member. The value is their user id. */
export function MemberField<Values extends FieldValues>(
  props: Omit<SelectFieldProps<Values, string>, 'options'>,
) {
  const options = useMembers().members.map(toMemberOption);
  return <SelectField {...props} options={options} />;
}
