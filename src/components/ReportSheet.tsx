import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCreateReport, type ReportTarget} from '../api/reports';
import {useToast} from '../context/ToastContext';
import {LIMITS} from '../lib/limits';
import {Button} from './Button';
import {FormField} from './FormField';
import {ErrorNotice} from './Notice';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface ReportSheetProps {
  isVisible: boolean;
  target: ReportTarget;
  onClose: () => void;
}

/** Keeps its text when it is closed unsent. */
export function ReportSheet({isVisible, target, onClose}: ReportSheetProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const form = useForm({defaultValues: {description: ''}});
  const report = useCreateReport(target);
  const subject = 'tripId' in target ? 'trip' : 'review';

  const submit = form.handleSubmit(body =>
    report.mutate(body, {
      onSuccess: () => {
        form.reset();
        onClose();
        showToast(t('account.report.sent'), 'success');
      },
    }),
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t(`account.report.title.${subject}`)}
      onClose={onClose}
      footer={
        <Button
          label={t('account.report.send')}
          isLoading={report.isPending}
          onPress={() => submit()}
        />
      }>
      <Text color="secondary">{t('account.report.body')}</Text>
      <FormField
        control={form.control}
        name="description"
        label={t(`account.report.label.${subject}`)}
        characterLimit={LIMITS.reportLength}
        isRequired
        multiline
      />
      <ErrorNotice error={report.error} onRetry={submit} />
    </Sheet>
  );
}
