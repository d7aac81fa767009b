import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import { useLocateDevice } from '../../hooks/useLocateDevice.js';
import { RADIUS, SPACING } from '../../utils/theme.js';
import OnboardingLayout from './OnboardingLayout.js';

export default function LocationPermissionScreen({ navigation }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { locateDevice, isLocating } = useLocateDevice();

  async function handleLocate() {
    // On success the navigator swaps onboarding for Home by itself.
    const outcome = await locateDevice();
    if (outcome === 'located' || outcome === 'cancelled') return;
    navigation.navigate('OnboardingCityPicker', {
      locationProblem: outcome === 'unavailable' ? outcome : null,
    });
  }

  return (
    <OnboardingLayout
      hero={
        <>
          <IconTile
            icon="map-marker-radius"
            color="onHeader"
            size={height * 0.13}
            style={styles.illustration}
          />
          <AppText role="heading" variant="title" color="onHeader" isCentered>
            {t('onboarding.locationTitle')}
          </AppText>
        </>
      }
    >
      <Column>
        <ListRow
          leading={<IconTile icon="mosque" color="success" />}
          title={t('onboarding.nearbyTitle')}
          subtitle={t('onboarding.nearbyText')}
        />
        <ListRow
          leading={<IconTile icon="compass-outline" color="info" />}
          title={t('onboarding.prayerTitle')}
          subtitle={t('onboarding.prayerText')}
        />
        <ListRow
          leading={<IconTile icon="shield-lock-outline" color="warning" />}
          title={t('onboarding.privacyTitle')}
          subtitle={t('onboarding.privacyText')}
        />
      </Column>
      <Button
        icon="crosshairs-gps"
        label={t('cityPicker.useLocation')}
        isLoading={isLocating}
        onPress={handleLocate}
      />
      <Button
        variant="secondary"
        label={t('onboarding.chooseCity')}
        onPress={() => navigation.navigate('OnboardingCityPicker')}
      />
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  illustration: { borderRadius: RADIUS.round, marginBottom: SPACING.sm },
});
