import { useState, type PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Editor } from '../../hooks/useEditor';
import { ButtonPair, type ButtonProps } from '../ui/ButtonPair';
import { ConfirmSheet, type Confirmation } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { DiscardSheet } from './DiscardSheet';
import { FormLayout } from './FormLayout';
import { StackLayout } from './StackLayout';

type Props<T extends FieldValues> = PropsWithChildren<{
  title: string;
  editor: Editor<T>;
  onSave: (values: T) => void;
  isSaveDisabled?: boolean;
  /** Adds a Delete button that asks first. */
  deletion?: Confirmation;
  /** Stands beside Save when there is no `deletion`. */
  secondaryButton?: ButtonProps;
}>;

export function EditorLayout<T extends FieldValues>({
  title,
  editor,
  onSave,
  isSaveDisabled,
  deletion,
  secondaryButton,
  children
}: Props<T>) {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deleteButton: ButtonProps = {
    variant: 'danger',
    label: t('common.delete'),
    onPress: () => setIsConfirmingDelete(true)
  };

  const footer = (
    <>
      <Notice message={editor.saveError} />
      <ButtonPair
        secondary={deletion ? deleteButton : secondaryButton}
        primary={{
          label: t('common.save'),
          disabled: isSaveDisabled,
          onPress: () => editor.submitForm(onSave)
        }}
      />
    </>
  );

  return (
    <StackLayout title={title}>
      <FormLayout form={editor.form} footer={footer}>
        {children}
      </FormLayout>
      {deletion && (
        <ConfirmSheet
          {...deletion}
          isOpen={isConfirmingDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      <DiscardSheet guard={editor.guard} />
    </StackLayout>
  );
}
