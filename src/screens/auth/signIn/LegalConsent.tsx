import {useNavigation} from '@react-navigation/native';
import {Trans} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/Text';

export function LegalConsent() {
  const navigation = useNavigation();

  function renderLink(name: 'terms' | 'privacy') {
    return (
      <Text
        variant="tag"
        color="accent"
        role="link"
        onPress={() => navigation.navigate('Legal', {document: name})}
      />
    );
  }

  return (
    <Text
      variant="caption"
      color="secondary"
      align="center"
      style={styles.consent}>
      <Trans
        i18nKey="account.welcome.consent"
        components={{
          terms: renderLink('terms'),
          privacy: renderLink('privacy'),
        }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({consent: {marginTop: 'auto'}});
