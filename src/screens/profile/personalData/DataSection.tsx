import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useSharePersonalData} from '../../../api/files';
import {useMe, useRequestDeletion} from '../../../api/me';
import {ConfirmWriteDialog} from '../../../components/ConfirmWriteDialog';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {ErrorNotice} from '../../../components/Notice';
import {PendingDeletion} from './PendingDeletion';

export function DataSection({title}: {title?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deletion, role} = useMe();
  const [isConfirming, setIsConfirming] = useState(false);
  const exportData = useSharePersonalData();
  const requestDeletion = useRequestDeletion();

  return (
    <Column gap="sm">
      <ListSection title={title}>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', {document: 'privacy'})}
        />
        <ListRow
          icon="download-outline"
          title={t('account.data.export')}
          subtitle={t('account.data.exportBody')}
          trailing={exportData.isPending ? <ActivityIndicator /> : undefined}
          disabled={exportData.isPending}
          onPress={() => exportData.mutate()}
        />
        {deletion ? (
          <PendingDeletion deletion={deletion} />
        ) : (
          <ListRow
            icon="trash-outline"
            tone="error"
            title={t('account.deletion.request')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListSection>
      <ErrorNotice error={exportData.error} onRetry={exportData.mutate} />
      <ConfirmWriteDialog
        isVisible={isConfirming}
        icon="trash-outline"
        title={t('account.deletion.title')}
        body={t(
          role === 'companyAdmin'
            ? 'account.deletion.adminBody'
            : 'account.deletion.body',
        )}
        confirmLabel={t('account.deletion.confirm')}
        write={requestDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Column>
  );
}
