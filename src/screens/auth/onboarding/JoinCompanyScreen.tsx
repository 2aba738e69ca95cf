import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useBecomeDriver} from '../../../api/me';
import {FormField} from '../../../components/FormField';
import {FormScreen} from '../../../components/FormScreen';
import {Notice} from '../../../components/Notice';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import type {ScreenProps} from '../../../navigation/types';
import {fonts} from '../../../theme/tokens';
import {RoleChangeNotice} from './RoleChangeNotice';
import {StepIntro} from './StepIntro';

const INVITE_CODE_LENGTH = 8;

function normalizeInviteCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function JoinCompanyScreen({navigation}: ScreenProps<'JoinCompany'>) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {inviteCode: ''}});
  const submission = useFormSubmit(form, useBecomeDriver(), values => ({
    inviteCode: normalizeInviteCode(values.inviteCode),
  }));

  return (
    <FormScreen
      title={t('account.join.header')}
      submission={submission}
      submitLabel={t('account.join.submit')}
      isReplacedOnSuccess>
      <StepIntro
        title={t('account.join.title')}
        body={t('account.join.body')}
      />
      <FormField
        control={form.control}
        name="inviteCode"
        label={t('account.join.code')}
        hint={t('account.join.hint')}
        icon="key-outline"
        validate={text =>
          normalizeInviteCode(text).length === INVITE_CODE_LENGTH
            ? undefined
            : t('account.join.wrongLength', {length: INVITE_CODE_LENGTH})
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        style={styles.code}
        onSubmitEditing={submission.submit}
      />
      <RoleChangeNotice />
      <Notice
        tone="neutral"
        icon="business-outline"
        message={t('account.join.ownCompany')}
        action={{
          label: t('account.role.company.title'),
          onPress: () => navigation.navigate('RegisterCompany'),
        }}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: {fontFamily: fonts.bold, fontSize: 18, letterSpacing: 3},
});
