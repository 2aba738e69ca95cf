import {Group, Text} from '@mantine/core';
import {t} from '../i18n';
import logo from '../logo.svg';

export function Brand() {
  return (
    <Group gap="sm" wrap="nowrap">
      <img src={logo} alt="" width={40} height={40} />
      <div>
        <Text fz={18} fw={800} lh={1.2}>
          Kyytitori
        </Text>
        <Text size="xs" c="dimmed">
          {t('common.backOffice')}
        </Text>
      </div>
    </Group>
  );
}
