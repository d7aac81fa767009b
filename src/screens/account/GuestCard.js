import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
import HeaderCard from '../../components/HeaderCard.js';
import Row from '../../components/Row.js';
import { openSignIn } from '../../navigation/signInFlow.js';
import { useHasSessionExpired } from '../../stores/sessionStore.js';
import { SPACING } from '../../utils/theme.js';
import Avatar from './Avatar.js';

export default function GuestCard() {
  const { t } = useTranslation();
  const hasSessionExpired = useHasSessionExpired();
  return (
    <HeaderCard style={styles.card}>
      <Row gap="md">
        <Avatar />
        <Column isFlexible>
          <AppText variant="section" color="onHeader">
            {hasSessionExpired ? t('profile.welcomeBack') : t('profile.guest')}
          </AppText>
          <AppText variant="secondary" color="onHeaderSecondary">
            {hasSessionExpired ? t('signIn.expired') : t('signIn.intro')}
          </AppText>
        </Column>
      </Row>
      <Button variant="accent" label={t('signIn.title')} onPress={openSignIn} />
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
