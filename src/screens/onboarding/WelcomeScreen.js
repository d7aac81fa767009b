import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText.js';
import BrandMark from '../../components/BrandMark.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import LanguageGrid from './LanguageGrid.js';
import OnboardingLayout from './OnboardingLayout.js';

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <OnboardingLayout
      hero={
        <>
          <BrandMark height={height * 0.12} />
          <AppText role="heading" variant="hero" color="onHeader" isCentered>
            {t('onboarding.appName')}
          </AppText>
          <AppText color="onHeader" isCentered>
            {t('onboarding.tagline')}
          </AppText>
        </>
      }
    >
      <AppText role="heading" variant="section">
        {t('onboarding.chooseLanguage')}
      </AppText>
      <LanguageGrid />
      <Button
        label={t('action.continue')}
        onPress={() => navigation.navigate('LocationPermission')}
      />
      <Row gap="xs" style={styles.promise}>
        <Icon name="shield-check-outline" size={16} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary" style={styles.promiseText}>
          {t('onboarding.promise')}
        </AppText>
      </Row>
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  promise: { justifyContent: 'center' },
  promiseText: { flexShrink: 1 },
});
