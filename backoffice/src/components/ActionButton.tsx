import {
  Button,
  Group,
  Modal,
  Stack,
  Text,
  Textarea,
  TextInput,
  type ButtonProps,
} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState, type ChangeEvent, type SubmitEvent} from 'react';
import type {ApiClient} from '../../../src/api/client';
import {useSession} from '../context/SessionContext';
import {useToast} from '../context/ToastContext';
import {t} from '../i18n';
import type {ActionField} from '../lib/actionFields';
import {IconBadge, type IconName} from './Icon';
import {ErrorNotice} from './Notice';

interface Action {
  label: string;
  icon: IconName;
  title: string;
  description: string;
  successMessage: string;
  isDestructive?: boolean;
  field?: ActionField;
  send: (api: ApiClient, text: string) => Promise<unknown>;
}

type ActionButtonProps = Action & Pick<ButtonProps, 'variant' | 'disabled'>;

/** A button that confirms its write in a dialog, with an optional text field. */
export function ActionButton({
  variant,
  disabled,
  ...action
}: ActionButtonProps) {
  const [isOpen, {open, close}] = useDisclosure();
  // Kept outside the dialog, so that closing it loses nothing.
  const [text, setText] = useState('');
  return (
    <>
      <Button variant={variant} disabled={disabled} onClick={open}>
        {action.label}
      </Button>
      <Modal.Root
        opened={isOpen}
        onClose={close}
        closeOnClickOutside={false}
        centered
        radius="xl"
        padding="xl">
        <Modal.Overlay />
        <Modal.Content>
          <Modal.Body>
            <ActionForm
              action={action}
              text={text}
              onChangeText={setText}
              onClose={close}
            />
          </Modal.Body>
        </Modal.Content>
      </Modal.Root>
    </>
  );
}

interface ActionFormProps {
  action: Action;
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

function ActionForm({action, text, onChangeText, onClose}: ActionFormProps) {
  const {field, isDestructive} = action;
  const {api} = useSession();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const [fieldError, setFieldError] = useState<string>();
  const write = useMutation({
    mutationFn: () =>
      action.send(api.withIdempotencyKey(idempotencyKey), text.trim()),
    onSuccess: async () => {
      await queryClient.invalidateQueries();
      showToast({message: action.successMessage});
      onChangeText('');
      onClose();
    },
  });

  const inputProps = {
    label: field?.label,
    value: text,
    error: fieldError,
    onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
      onChangeText(event.target.value),
  };

  function submitForm(event: SubmitEvent) {
    event.preventDefault();
    const error = field?.validate(text);
    setFieldError(error);
    if (!error) {
      write.mutate();
    }
  }

  return (
    <Stack renderRoot={props => <form {...props} onSubmit={submitForm} />}>
      <div className="tall-window-only">
        <IconBadge
          name={action.icon}
          tone={isDestructive ? 'error' : 'accent'}
        />
      </div>
      <Modal.Title fz={20} fw={800} lh={1.3} className="typed-text">
        {action.title}
      </Modal.Title>
      <Text c="dimmed">{action.description}</Text>
      {field?.kind === 'note' && <Textarea {...inputProps} rows={4} />}
      {field?.kind === 'price' && (
        <TextInput {...inputProps} inputMode="decimal" />
      )}
      <ErrorNotice error={write.error} />
      <Group grow preventGrowOverflow={false} gap="xs" mt="xs">
        <Button variant="default" onClick={onClose}>
          {t('common.back')}
        </Button>
        <Button
          type="submit"
          color={isDestructive ? 'red' : undefined}
          loading={write.isPending}>
          {action.label}
        </Button>
      </Group>
    </Stack>
  );
}
