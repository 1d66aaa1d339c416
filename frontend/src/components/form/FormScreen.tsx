import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation } from '../../navigation/routes';
import { layout } from '../../styles/layout';
import type { AppBarProps } from '../common/AppBar';
import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';

/** Keeps the focused field above the footer, which rests on the keyboard. */
const FOOTER_CLEARANCE = 96;

/** Returns how to leave the form, where that is not going back. */
export type SubmitHandler<Values> = (values: Values) => Promise<(() => void) | void>;

interface FormScreenProps<Values extends FieldValues> extends AppBarProps {
  form: UseFormReturn<Values>;
  submitLabel?: string;
  /** Rejects with an ApiError, whose field errors are then shown at their fields. */
  onSubmit: SubmitHandler<Values>;
  /** A second way to submit, such as "Save draft". */
  secondarySubmit?: { label: string; onSubmit: SubmitHandler<Values> };
  /** A second button that does not submit. */
  secondaryAction?: ButtonProps;
  /** Adds a Delete action. It resolves with whether the record was deleted. */
  onDelete?(): Promise<boolean>;
  /** Stays in view above the fields. */
  banner?: ReactNode;
  children: ReactNode;
}

/** A form with a Save button, server errors in place, and a question before changes are lost. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>) {
  const {
    form,
    submitLabel,
    onSubmit,
    secondarySubmit,
    secondaryAction,
    onDelete,
    banner,
    children,
    ...appBarProps
  } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();
  const { submitForm, isSubmitting, isDirty, errorMessage } = useFormSubmit(form);
  const [exit, setExit] = useState<{ leave(): void }>();

  usePreventRemove(isDirty && !exit, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
  // Leaving waits for a render, so that the question above is switched off first.
  useEffect(() => exit?.leave(), [exit]);

  function submitWith(handler: SubmitHandler<Values>): void {
    submitForm(async (values) => {
      const leave = await handler(values);
      setExit({ leave: () => (leave ? leave() : navigation.goBack()) });
    });
  }

  async function deleteAndLeave(): Promise<void> {
    if (await onDelete?.()) setExit({ leave: () => navigation.goBack() });
  }

  const actions: AppBarProps['actions'] = [
    ...(appBarProps.actions ?? []),
    onDelete && { icon: 'delete-outline', label: t('common.delete'), onPress: deleteAndLeave },
  ];
  const isBusy = isSubmitting || exit !== undefined;
  const footer = (
    <>
      {secondaryAction && (
        <Button variant="outlined" disabled={isBusy} style={layout.fill} {...secondaryAction} />
      )}
      {secondarySubmit && (
        <Button
          variant="outlined"
          label={secondarySubmit.label}
          disabled={isBusy}
          style={layout.fill}
          onPress={() => submitWith(secondarySubmit.onSubmit)}
        />
      )}
      <Button
        label={submitLabel ?? t('common.save')}
        isLoading={isBusy}
        style={layout.fill}
        onPress={() => submitWith(onSubmit)}
      />
    </>
  );
  return (
    <Screen {...appBarProps} actions={actions} footer={footer}>
      {errorMessage && <Notice isBanner tone="error" message={errorMessage} />}
      {banner}
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
