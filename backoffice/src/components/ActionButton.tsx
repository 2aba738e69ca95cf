import {
  Button,
  Group,
  Modal,
  Stack,
  Text,
  Textarea,
  type ButtonProps,
} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState, type SubmitEvent} from 'react';
import type {ApiClient} from '../../../src/api/client';
import {useSession} from '../context/SessionContext';
import {useToast} from '../context/ToastContext';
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
            <ActionForm action={action} onClose={close} />
          </Modal.Body>
        </Modal.Content>
      </Modal.Root>
    </>
  );
}

function ActionForm({action, onClose}: {action: Action; onClose: () => void}) {
  const {field, isDestructive} = action;
  const {api} = useSession();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  const write = useMutation({
    mutationFn: () =>
      action.send(api.withIdempotencyKey(idempotencyKey), text.trim()),
    onSuccess: async () => {
      await queryClient.invalidateQueries();
      showToast({message: action.successMessage});
      onClose();
    },
  });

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
      <IconBadge name={action.icon} tone={isDestructive ? 'error' : 'accent'} />
      <Modal.Title fz={20} fw={800} lh={1.3} className="typed-text">
        {action.title}
      </Modal.Title>
      <Text c="dimmed">{action.description}</Text>
      {field && (
        <Textarea
          label={field.label}
          rows={field.rowCount}
          value={text}
          error={fieldError}
          onChange={event => setText(event.target.value)}
        />
      )}
      <ErrorNotice error={write.error} />
      <Group grow preventGrowOverflow={false} gap="xs" mt="xs">
        <Button variant="default" onClick={onClose}>
          Back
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
